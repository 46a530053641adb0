import type { RecognitionLanguage, RecognitionProgress, RecognizedLine } from '../types';
import { getRecognitionErrorCode, rethrowAs } from '../types';
import { preparePages } from './preparePage';
import type { WorkerRequest, WorkerResponse } from './protocol';
import type { PageReading } from './readPage';
import { readPage } from './readPage';
import type { Engine } from './tesseractPool';
import { createEnginePool } from './tesseractPool';

/** A reading below this confidence is noise. */
const MIN_CONFIDENCE = 60;
/** A reading from this confidence upwards ends the search for the orientation. */
const CONCLUSIVE_CONFIDENCE = 72;

let enginesPromise: Promise<Engine[]> | undefined;

const sendResponse = (response: WorkerResponse): void => postMessage(response);
const reportProgress = (progress: RecognitionProgress): void =>
  sendResponse({ type: 'progress', progress });

function loadEngines(language: RecognitionLanguage): Promise<Engine[]> {
  enginesPromise ??= createEnginePool(language);
  // A failed preload is retried by the next request.
  enginesPromise.catch(() => (enginesPromise = undefined));
  return enginesPromise;
}

async function recognizeLines(
  image: Blob,
  language: RecognitionLanguage,
): Promise<RecognizedLine[]> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(image).catch(rethrowAs('unreadableImage'));
  try {
    reportProgress({ stage: 'loading', fraction: null });
    const engines = await loadEngines(language).catch(rethrowAs('engineUnavailable'));
    reportProgress({ stage: 'recognizing', fraction: 0 });
    let best: PageReading = { lines: [], confidence: MIN_CONFIDENCE };
    for (const page of preparePages(bitmap)) {
      const reading = await readPage(engines, page, (fraction) =>
        reportProgress({ stage: 'recognizing', fraction }),
      );
      if (reading.confidence >= best.confidence) best = reading;
      if (best.confidence >= CONCLUSIVE_CONFIDENCE) break;
    }
    return best.lines;
  } finally {
    bitmap.close();
  }
}

addEventListener('message', ({ data: { language, image } }: MessageEvent<WorkerRequest>) => {
  void loadEngines(language);
  if (!image) return;
  recognizeLines(image, language).then(
    (lines) => sendResponse({ type: 'result', lines }),
    (error: unknown) =>
      sendResponse({ type: 'error', code: getRecognitionErrorCode(error), message: String(error) }),
  );
});
