import type {
  RecognitionErrorCode,
  RecognitionLanguage,
  RecognitionProgress,
  RecognizedLine,
} from '../types';

/** Built from worker.ts by scripts/copy-recognizer-assets.ts. */
export const WORKER_PATH = '/recognizer/worker.js';

/** Tesseract's model name for each language that is served with the app. */
export const MODEL_BY_LANGUAGE: Partial<Record<RecognitionLanguage, string>> = {
  en: 'eng',
  fr: 'fra',
  de: 'deu',
  es: 'spa',
  ja: 'jpn',
};

/** A worker serves one language. Without `image` it only loads the engine and does not answer. */
export interface WorkerRequest {
  language: RecognitionLanguage;
  image?: Blob;
}

export type WorkerResponse =
  | { type: 'progress'; progress: RecognitionProgress }
  | { type: 'result'; lines: RecognizedLine[] }
  | { type: 'error'; code: RecognitionErrorCode; message: string };
