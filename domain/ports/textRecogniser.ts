/** Reads printed text from a photo, on the device. */
export interface TextRecogniser {
  recognise(photoUri: string): Promise<string>;
  /** Removes every photo that scanning has left on the device. */
  discardPhotos(): void;
}
