import { IMPORT_TEXT_MAX_BYTES, KEEP_MAX_BYTES, NOTE_MAX_BYTES } from '@/constants/limits';
import { Refusal } from '@/domain/errors';
import { inMegabytes, OVER_NOTE_LIMIT, quoted } from './contents';

export const IMPORT_FORMATS = ['text', 'markdown', 'csv', 'keep'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

export const FORMAT_NAMES: Record<ImportFormat, string> = {
  text: 'Plain text',
  markdown: 'Markdown',
  csv: 'CSV',
  keep: 'Keep archive',
};

interface FileKind {
  extensions: string[];
  /** Completes "This file is …". */
  is: string;
  /** The formats that can read it, the usual one first. */
  formats?: ImportFormat[];
  advice?: string;
}

const SAVE_AS_TEXT = 'Save it as plain text first.';
const KINDS: FileKind[] = [
  // Spreadsheets save tab-separated tables as .txt.
  { extensions: ['txt', 'text'], is: 'a text file', formats: ['text', 'markdown', 'csv'] },
  { extensions: ['md', 'markdown'], is: 'a Markdown file', formats: ['markdown', 'text'] },
  { extensions: ['csv', 'tsv'], is: 'a CSV file', formats: ['csv'] },
  { extensions: ['zip'], is: 'a zip archive', formats: ['keep'] },
  {
    extensions: ['xlsx', 'xls', 'ods', 'numbers'],
    is: 'a spreadsheet',
    advice: 'Save it as “CSV UTF-8” first.',
  },
  { extensions: ['docx', 'doc', 'odt', 'rtf', 'pages'], is: 'a document', advice: SAVE_AS_TEXT },
  { extensions: ['pdf'], is: 'a PDF', advice: SAVE_AS_TEXT },
  { extensions: ['html', 'htm'], is: 'a web page', advice: SAVE_AS_TEXT },
  {
    extensions: ['jpg', 'jpeg', 'png', 'heic', 'webp', 'gif'],
    is: 'a picture',
    advice: 'To read a printed page, use Scan page in Notes.',
  },
  {
    extensions: ['tgz', 'gz'],
    is: 'a tgz archive',
    advice: 'In Google Takeout, choose .zip as the file type.',
  },
  {
    extensions: ['json'],
    is: 'a JSON file',
    advice: 'For Keep notes, pick the whole zip archive. For a backup, use Restore under Backup.',
  },
];

function kindOf(fileName: string): FileKind | undefined {
  const extension = /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
  return KINDS.find(({ extensions }) => extensions.includes(extension));
}

export const usualFormat = (fileName: string): ImportFormat =>
  kindOf(fileName)?.formats?.[0] ?? 'text';

export const withoutExtension = (fileName: string): string =>
  kindOf(fileName) ? fileName.slice(0, fileName.lastIndexOf('.')) : fileName;

/** Refuses a file whose name says it is something else. An unknown name is given a try. */
export function requireKind(format: ImportFormat, fileName: string): void {
  const kind = kindOf(fileName);
  if (!kind || kind.formats?.includes(format)) return;
  const advice =
    kind.advice ?? `Choose the format “${FORMAT_NAMES[usualFormat(fileName)]}” for it.`;
  throw new Refusal(`${quoted(fileName)} is ${kind.is}. ${advice}`);
}

export function requireSize(format: ImportFormat, sizeBytes: number): void {
  const [limit, what] =
    format === 'keep'
      ? [KEEP_MAX_BYTES, 'a Keep archive']
      : [IMPORT_TEXT_MAX_BYTES, 'a text or CSV import'];
  if (sizeBytes > limit) {
    throw new Refusal(`This file is over the limit of ${inMegabytes(limit)} for ${what}.`);
  }
  if ((format === 'text' || format === 'markdown') && sizeBytes > NOTE_MAX_BYTES) {
    throw new Refusal(`This file ${OVER_NOTE_LIMIT}.`);
  }
}
