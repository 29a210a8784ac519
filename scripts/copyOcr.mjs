// Puts the browser's text recogniser in public/ocr, so that the app serves it from its own origin.
import { cpSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const FOLDER = 'public/ocr';
const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Expo copies public/ into every export, so one for phones alone is made without the files. */
export function prepareOcr(expoArguments) {
  const isForPhones = expoArguments[0] === 'export' && !expoArguments.includes('web');
  if (isForPhones) return rmSync(FOLDER, { recursive: true, force: true });
  const { resolve } = createRequire(import.meta.url);
  for (const file of FILES) cpSync(resolve(file), join(FOLDER, basename(file)));
}
