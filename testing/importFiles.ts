import JSZip from 'jszip';

export const keepNote = (fields = {}) => ({
  color: 'DEFAULT',
  isTrashed: false,
  isPinned: false,
  isArchived: false,
  title: 'Packing',
  textContent: 'Socks and a torch',
  createdTimestampUsec: Date.parse('2024-03-01T08:00:00Z') * 1000,
  userEditedTimestampUsec: Date.parse('2025-06-02T09:30:00Z') * 1000,
  ...fields,
});

/** Text and bytes go in as they are, anything else as JSON. */
export function zipOf(files: Record<string, unknown>, compression: JSZip.Compression = 'DEFLATE') {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) {
    const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
    zip.file(path, isRaw ? (content as string) : JSON.stringify(content));
  }
  return zip.generateAsync({ type: 'nodebuffer', compression });
}
