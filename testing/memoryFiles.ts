/** The attachments folder, in memory. */
export function createMemoryFiles() {
  const contents = new Map<string, Uint8Array>();
  return {
    contents,
    remove: async (name: string) => void contents.delete(name),
  };
}
