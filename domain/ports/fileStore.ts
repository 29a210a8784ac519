/** A multiple of three, so that each piece but the last is base64 with no padding. */
export const PIECE_BYTES = 192 * 1024;

/** Is given one piece at a time and is waited for. Throwing stops the reading. */
export type TakePiece<Piece> = (piece: Piece) => void | Promise<void>;

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  writeBase64(base64: string): Promise<void>;
  /** The file is complete only once this has succeeded. */
  close(): Promise<void>;
}

/**
 * The folder that holds attached files, each under a name that the app made. Base64 is the
 * store's job because phones convert it natively, many times faster than JavaScript can.
 */
export interface FileStore {
  list(): Promise<string[]>;
  create(name: string): Promise<FileWriter>;
  /** Each piece decodes by itself, to `PIECE_BYTES` or fewer. */
  readBase64(name: string, take: TakePiece<string>): Promise<void>;
  /** An address that an image view can show, good until the app restarts. */
  uriOf(name: string): Promise<string>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
}
