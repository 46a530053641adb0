import type { Line, PSM, Worker as TesseractWorker } from 'tesseract.js';
import { createWorker, OEM } from 'tesseract.js';

import type { RecognitionLanguage } from '../types';
import { MODEL_BY_LANGUAGE } from './protocol';

/** The URL path of the tesseract.js files; defined by scripts/copy-recognizer-assets.ts. */
declare const TESSERACT_PATH: string;

const MAX_ENGINE_COUNT = 4;
/** Pages arrive dark on light and at a known size. Diagnostics would go to the console. */
const TESSERACT_CONFIG = 'debug_file /dev/null\ntessedit_do_invert 0\nuser_defined_dpi 300';

export type Engine = (
  image: Blob,
  segmentationMode: PSM,
  onProgress?: (fraction: number) => void,
) => Promise<Line[]>;

async function createEngine(language: RecognitionLanguage): Promise<Engine> {
  let reportProgress: ((fraction: number) => void) | undefined;
  // createWorker never settles when a model fails to load; it only calls errorHandler.
  const worker = await new Promise<TesseractWorker>((resolve, reject) => {
    createWorker(
      MODEL_BY_LANGUAGE[language],
      OEM.LSTM_ONLY,
      {
        workerPath: `${TESSERACT_PATH}/worker.min.js`,
        corePath: TESSERACT_PATH,
        langPath: TESSERACT_PATH,
        workerBlobURL: false,
        // The service worker caches the models.
        cacheMethod: 'none',
        logger: ({ status, progress }) =>
          status === 'recognizing text' && reportProgress?.(progress),
        errorHandler: reject,
      },
      TESSERACT_CONFIG,
    ).then(resolve, reject);
  });

  return async (image, segmentationMode, onProgress) => {
    reportProgress = onProgress;
    await worker.setParameters({ tessedit_pageseg_mode: segmentationMode });
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
  };
}

/** Tesseract is single-threaded, so each processor core gets an engine. */
export async function createEnginePool(language: RecognitionLanguage): Promise<Engine[]> {
  // The first engine fills the HTTP cache for the others.
  const firstEngine = await createEngine(language);
  const otherCount = Math.min(MAX_ENGINE_COUNT, navigator.hardwareConcurrency) - 1;
  const otherEngines = Array.from({ length: otherCount }, () => createEngine(language));
  return [firstEngine, ...(await Promise.all(otherEngines))];
}
