export function createMemoryLogFile() {
  const file = {
    text: '',
    read: () => file.text,
    write: (text: string) => void (file.text = text),
  };
  return file;
}
