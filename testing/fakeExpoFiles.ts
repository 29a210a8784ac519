import { Platform } from 'react-native';
import { PathUtilities } from '../node_modules/expo-file-system/src/pathUtilities';

/**
 * A stand-in for expo-file-system and its legacy interface, written from their Kotlin and Swift.
 * Addresses are joined by the library's own code. `disk` maps an address to a file's bytes, or to null for a folder.
 */
export const disk = new Map<string, Buffer | null>();

const isContent = (uri: string) => uri.startsWith('content:');
const below = (uri: string) => [...disk.keys()].filter((other) => other.startsWith(`${uri}/`));

/** What `java.net.URI` refuses in a path. JavaFile.kt gives it every `file:` address. */
const ILLEGAL_IN_JAVA = /[[\]^|`{}<>"\\\p{Cc}\p{Z}]|%(?![\da-f]{2})/iu;
const NAME_MAX_BYTES = 255;

const { setImmediate } = jest.requireActual('node:timers');
/** The library's asynchronous calls run on another thread, and take effect later. */
const offThread = () => new Promise((resolve) => setImmediate(resolve));

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = PathUtilities.join(...parts);
    if (Platform.OS === 'android' && !isContent(this.uri) && ILLEGAL_IN_JAVA.test(this.uri)) {
      throw new Error(`Illegal character in path: ${this.uri}`);
    }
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
    if (Buffer.byteLength(this.name) > NAME_MAX_BYTES) throw new Error('File name too long');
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

/** The system's preview, or another app. It rejects a type that it cannot show. */
export const viewer = jest.fn();

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  async preview(options) {
    if (!this.exists) throw new Error('It does not exist');
    await viewer(this.uri, options);
  }

  create({ intermediates = false } = {}) {
    this.make(Buffer.alloc(0), intermediates);
  }

  textSync() {
    return disk.get(this.uri)!.toString();
  }

  async write(...args: Parameters<File['writeSync']>) {
    await offThread();
    this.writeSync(...args);
  }

  writeSync(content: string | Uint8Array, { append = false, encoding = 'utf8' as const } = {}) {
    if (!this.exists) this.create();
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
      async readBytes(length: number) {
        await offThread();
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
