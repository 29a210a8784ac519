// jszip goes over every byte and entry of an archive in one step, which takes seconds when there are
// photos in it. So it is given one file at a time, cut out by the archive's directory.
import type { Steps } from '@/domain/steps';

/** The format's records: their fixed length, and where each field starts. */
const HEADER = { length: 30, nameLength: 26, extraLength: 28 };
const ENTRY = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  packedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  offset: 42,
};
const END = { signature: 0x06054b50, length: 22, size: 12, offset: 16 };
const END_64 = { signature: 0x06064b50, length: 56, size: 40, offset: 48 };
const LOCATOR_64_LENGTH = 20;
const EXTRA_64_ID = 1;
const SEE_EXTRA_64 = 0xffffffff;
const ENCRYPTED = 1;
const LONGEST_COMMENT = 0xffff;

export interface ZipEntry {
  name: string;
  /** Once unpacked, by the archive's own word. */
  sizeBytes: number;
  /** The pieces of an archive that holds this file alone. */
  cutOut(): Uint8Array[];
}

const viewOf = ({ buffer, byteOffset, length }: Uint8Array): DataView =>
  new DataView(buffer, byteOffset, length);

function endRecord(directoryOffset: number, directorySize: number): Uint8Array {
  const record = new DataView(new ArrayBuffer(END.length));
  record.setUint32(0, END.signature, true);
  record.setUint32(END.size, directorySize, true);
  record.setUint32(END.offset, directoryOffset, true);
  return new Uint8Array(record.buffer);
}

/** The files whose names match. Throws unless the bytes are a whole archive with no password. */
export function* zipEntries(bytes: Uint8Array, names: RegExp): Steps<ZipEntry[]> {
  const view = viewOf(bytes);
  const short = (at: number): number => view.getUint16(at, true);
  const word = (at: number): number => view.getUint32(at, true);

  let last = bytes.length - END.length;
  for (const earliest = last - LONGEST_COMMENT; word(last) !== END.signature; last--) {
    if (last === earliest) throw new Error('The archive has no directory.');
  }
  const last64 = last - LOCATOR_64_LENGTH - END_64.length;
  const [end, fields] =
    last64 >= 0 && word(last64) === END_64.signature ? [last64, END_64] : [last, END];
  const start = end - word(end + fields.size);
  const bytesBeforeArchive = start - word(end + fields.offset);

  function numbersOf(entry: number): Record<'size' | 'packedSize' | 'offset', number> {
    const numbers = [ENTRY.size, ENTRY.packedSize, ENTRY.offset].map((at) => word(entry + at));
    let extra = entry + ENTRY.length + short(entry + ENTRY.nameLength);
    while (numbers.includes(SEE_EXTRA_64) && short(extra) !== EXTRA_64_ID) {
      extra += 4 + short(extra + 2);
    }
    let taken = 0;
    const [size, packedSize, offset] = numbers.map((number) =>
      number === SEE_EXTRA_64 ? word(extra + 4 + 8 * taken++) : number,
    );
    return { size: size!, packedSize: packedSize!, offset: offset! };
  }

  function cutOut(entry: number, entryEnd: number): Uint8Array[] {
    const { offset, packedSize } = numbersOf(entry);
    const header = bytesBeforeArchive + offset;
    const headerLength =
      HEADER.length + short(header + HEADER.nameLength) + short(header + HEADER.extraLength);
    const file = bytes.subarray(header, header + headerLength + packedSize);
    const directory = new Uint8Array(bytes.subarray(entry, entryEnd));
    viewOf(directory).setUint32(ENTRY.offset, 0);
    return [file, directory, endRecord(file.length, directory.length)];
  }

  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let next = start; next < end; yield) {
    const entry = next;
    if (word(entry) !== ENTRY.signature) throw new Error('The directory is damaged.');
    if (short(entry + ENTRY.flags) & ENCRYPTED) throw new Error('The archive has a password.');
    const nameEnd = entry + ENTRY.length + short(entry + ENTRY.nameLength);
    const entryEnd =
      nameEnd + short(entry + ENTRY.extraLength) + short(entry + ENTRY.commentLength);
    const name = decoder.decode(bytes.subarray(entry + ENTRY.length, nameEnd));
    if (names.test(name)) {
      entries.push({
        name,
        sizeBytes: numbersOf(entry).size,
        cutOut: () => cutOut(entry, entryEnd),
      });
    }
    next = entryEnd;
  }
  return entries;
}
