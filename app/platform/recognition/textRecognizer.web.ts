import { getBlob } from '../files/web/blobHandle';
import type { RecognitionLanguage, TextRecognizer } from './types';
import { RecognitionError } from './types';
import type { WorkerRequest, WorkerResponse } from './web/protocol';
import { MODEL_BY_LANGUAGE, WORKER_PATH } from './web/protocol';

let engine: { language: RecognitionLanguage; worker: Worker } | null = null;

/** Terminating the worker also terminates the tesseract.js worker that it started. */
function releaseEngine(): void {
  engine?.worker.terminate();
  engine = null;
}

function sendRequest(request: WorkerRequest): Worker {
  if (engine?.language !== request.language) {
    releaseEngine();
    engine = { language: request.language, worker: new Worker(WORKER_PATH) };
    engine.worker.addEventListener('error', releaseEngine);
  }
  engine.worker.postMessage(request);
  return engine.worker;
}

/** tesseract.js behind a worker that also decodes and prepares the image. One job at a time. */
export const textRecognizer: TextRecognizer = {
  languages: Object.keys(MODEL_BY_LANGUAGE) as [RecognitionLanguage, ...RecognitionLanguage[]],
  preloadLanguage: (language) => void sendRequest({ language }),
  releaseEngine,
  recognizeLines: (image, { language, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const abortJob = (): void => failJob(signal.reason);
      function failJob(error: unknown): void {
        signal.removeEventListener('abort', abortJob);
        releaseEngine();
        reject(error);
      }

      const worker = sendRequest({ language, image: getBlob(image) });
      signal.addEventListener('abort', abortJob);
      worker.onerror = (event) => failJob(new RecognitionError('engineUnavailable', event.message));
      worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
        if (data.type === 'progress') return onProgress(data.progress);
        if (data.type === 'error') return failJob(new RecognitionError(data.code, data.message));
        signal.removeEventListener('abort', abortJob);
        resolve(data.lines);
      };
    }),
};
