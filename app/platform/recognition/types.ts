import type { PickedFile } from '../files/types';

/** Pixel bounds in a frame in which the text is upright. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RecognizedWord {
  text: string;
  left: number;
  right: number;
}

export interface RecognizedLine extends Box {
  /** Left to right; never empty. */
  words: RecognizedWord[];
}

/** An ISO 639-1 code, or a script that covers several languages. */
export type RecognitionLanguage =
  'en' | 'fr' | 'de' | 'es' | 'ja' | 'zh' | 'ko' | 'latin' | 'devanagari';

export interface RecognitionProgress {
  stage: 'loading' | 'recognizing';
  /** From 0 to 1, or null when the recognizer cannot tell. */
  fraction: number | null;
}

export interface RecognitionOptions {
  language: RecognitionLanguage;
  signal: AbortSignal;
  onProgress(progress: RecognitionProgress): void;
}

export interface TextRecognizer {
  /** The first one is the default for an unsupported locale. */
  languages: readonly [RecognitionLanguage, ...RecognitionLanguage[]];
  /** Starts loading `language` in the background, to shorten the next `recognizeLines` call. */
  preloadLanguage(language: RecognitionLanguage): void;
  /** Resolves with the lines in no particular order; with none when the image has no text. */
  recognizeLines(image: PickedFile, options: RecognitionOptions): Promise<RecognizedLine[]>;
  /** Frees the engine's memory. A later call loads it again. */
  releaseEngine(): void;
}

export type RecognitionErrorCode = 'unreadableImage' | 'engineUnavailable' | 'recognitionFailed';

export class RecognitionError extends Error {
  readonly code: RecognitionErrorCode;

  constructor(code: RecognitionErrorCode, cause: unknown) {
    super(`Text recognition failed with code ${code}: ${String(cause)}`, { cause });
    this.code = code;
  }
}

/** Returns a rejection handler that wraps its reason in a `RecognitionError`. */
export function rethrowAs(code: RecognitionErrorCode): (cause: unknown) => never {
  return (cause) => {
    throw new RecognitionError(code, cause);
  };
}

export function getRecognitionErrorCode(error: unknown): RecognitionErrorCode {
  return error instanceof RecognitionError ? error.code : 'recognitionFailed';
}
