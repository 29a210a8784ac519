import { fileURLToPath, pathToFileURL } from 'node:url';

/**
 * A stand-in for expo-file-system and its legacy interface, written from their Kotlin and Swift.
 * `disk` maps an address to a file's bytes, or to null for a folder.
 */
export const disk = new Map<string, Buffer | null>();

const isContent = (uri: string) => uri.startsWith('content:');
const below = (uri: string) => [...disk.keys()].filter((other) => other.startsWith(`${uri}/`));

class Entry {
  uri: string;

  constructor(base: string | Entry, name?: string) {
    const uri = typeof base === 'string' ? base : base.uri;
    if (name === undefined) this.uri = uri;
    else if (isContent(uri)) this.uri = `${uri}/${encodeURIComponent(name)}`;
    else this.uri = pathToFileURL(`${fileURLToPath(uri)}/${name}`).href;
  }

  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1)!);
  }

  get exists() {
    return disk.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error('It does not exist');
    for (const uri of [this.uri, ...below(this.uri)]) disk.delete(uri);
  }

  protected make(content: Buffer | null, intermediates = false) {
    if (this.exists) throw new Error('It already exists');
    const parent = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    if (!parent.exists && !intermediates) throw new Error('The folder does not exist');
    parent.create({ idempotent: true, intermediates });
    disk.set(this.uri, content);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create({ idempotent = false, intermediates = false } = {}) {
    if (!(idempotent && this.exists)) this.make(null, intermediates);
  }

  list() {
    if (!this.exists) throw new Error('It does not exist');
    return below(this.uri).map((uri) => new File(uri));
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  get contentUri() {
    return this.uri.replace('file://', 'content://provider');
  }

  create({ intermediates = false } = {}) {
    this.make(Buffer.alloc(0), intermediates);
  }

  write(content: string | Uint8Array, { append = false, encoding = 'utf8' as const } = {}) {
    const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : content;
    disk.set(this.uri, Buffer.concat(append ? [disk.get(this.uri)!, bytes] : [bytes]));
  }

  /** On a full disk it leaves the part that fitted. */
  async copy(to: Entry) {
    const bytes = disk.get(this.uri);
    if (!bytes) throw new Error('It does not exist');
    const target = to instanceof Directory ? new File(to, this.name) : new File(to);
    target.make(bytes.subarray(0, Paths.availableDiskSpace));
    if (target.size < bytes.length) throw new Error('ENOSPC');
  }

  /** A provider's document may be a pipe, whose size, and so whose content, reads as nothing. */
  open() {
    let rest = isContent(this.uri) ? Buffer.alloc(0) : disk.get(this.uri)!;
    return {
      readBytes(length: number) {
        const piece = new Uint8Array(rest.subarray(0, length));
        rest = rest.subarray(length);
        return piece;
      },
      close() {},
    };
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory('file:///app/documents'),
  cache: new Directory('file:///app/cache'),
  availableDiskSpace: 0,
};

export async function copyAsync({ from, to }: { from: string; to: string }) {
  disk.set(to, disk.get(from)!);
}

export const readAsStringAsync = async (uri: string, { encoding, position, length }) =>
  disk
    .get(uri)!
    .subarray(position, position + length)
    .toString(encoding);

export function resetDisk() {
  disk.clear();
  for (const folder of [Paths.document, Paths.cache]) disk.set(folder.uri, null);
  Paths.availableDiskSpace = 1e9;
}

export const filesOnDisk = () => [...disk.keys()].filter((uri) => disk.get(uri));
