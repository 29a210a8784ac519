import { createWorker, OEM, PSM } from 'tesseract.js';
import type { Worker } from 'tesseract.js';
import type { TextRecogniser } from '@/domain/ports/textRecogniser';

/** scripts/copyOcr.mjs puts the files here. A path left out would be fetched from a CDN. */
const FOLDER = '/ocr';

const startWorker = (): Promise<Worker> =>
  new Promise((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${FOLDER}/worker.min.js`,
      corePath: `${FOLDER}/tesseract-core-simd-lstm.wasm.js`,
      langPath: FOLDER,
      workerBlobURL: false,
      cacheMethod: 'none',
      // A language file that fails to load is reported here alone.
      errorHandler: reject,
    }).then(resolve, reject);
  });

export const recogniser: TextRecogniser = {
  async recognise(photoUri) {
    const worker = await startWorker();
    try {
      // The default reads straight across columns.
      await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
      return (await worker.recognize(photoUri, { rotateAuto: true })).data.text;
    } finally {
      await worker.terminate();
    }
  },
  // A browser's photo is only ever in memory.
  discardPhotos: () => undefined,
};
