import { createStore, type StoreApi } from 'zustand';
import type { PickedFile } from '../../platform/files/types';
import {
  getRecognitionErrorCode,
  type RecognitionErrorCode,
  type RecognitionLanguage,
  type RecognitionProgress,
  type TextRecognizer,
} from '../../platform/recognition/types';
import { arrangeText } from './layout/arrangeText';

export type ScanFailure = RecognitionErrorCode | 'noText';

export type ScanStep =
  | { name: 'source' | 'camera'; image?: undefined }
  | { name: 'recognizing'; image: PickedFile; progress: RecognitionProgress }
  | { name: 'review'; image: PickedFile; text: string; isEdited: boolean }
  | { name: 'failed'; image: PickedFile; failure: ScanFailure };

/** One visit to Scan Text. It owns the temporary image, and releases it on every path. */
export interface ScanSession {
  store: StoreApi<{ step: ScanStep; language: RecognitionLanguage }>;
  /** Starts loading the recognizer. Returns the function that ends the session. */
  openSession(): () => void;
  /** Cancels a running recognition and discards the image. */
  showStep(name: 'source' | 'camera'): void;
  recognizeImage(image: PickedFile): Promise<void>;
  /** Recognizes the current image again, if there is one. */
  setLanguage(language: RecognitionLanguage): void;
  editText(text: string): void;
  /** Passes ownership of `image` to the caller, who has to release it. */
  retainImage(image: PickedFile): void;
}

export function createScanSession(
  recognizer: TextRecognizer,
  initialLanguage: RecognitionLanguage,
): ScanSession {
  const store: ScanSession['store'] = createStore(() => ({
    step: { name: 'source' } as ScanStep,
    language: initialLanguage,
  }));
  let job: AbortController | undefined;
  let retainedImage: PickedFile | undefined;
  let isOpen = false;

  function endJob(nextImage?: PickedFile): void {
    job?.abort();
    const { image } = store.getState().step;
    if (image !== nextImage && image !== retainedImage) image?.release();
  }

  async function recognizeImage(image: PickedFile): Promise<void> {
    // A picker or the camera can deliver after the screen has closed.
    if (!isOpen) return image.release();
    endJob(image);
    const { signal } = (job = new AbortController());
    const setStep = (step: ScanStep): void => {
      if (!signal.aborted) store.setState({ step });
    };
    const onProgress = (progress: RecognitionProgress): void =>
      setStep({ name: 'recognizing', image, progress });

    onProgress({ stage: 'recognizing', fraction: null });
    try {
      const { language } = store.getState();
      const text = arrangeText(
        await recognizer.recognizeLines(image, { language, signal, onProgress }),
      );
      setStep(
        text
          ? { name: 'review', image, text, isEdited: false }
          : { name: 'failed', image, failure: 'noText' },
      );
    } catch (error) {
      setStep({ name: 'failed', image, failure: getRecognitionErrorCode(error) });
    }
  }

  return {
    store,
    recognizeImage,
    openSession() {
      isOpen = true;
      recognizer.preloadLanguage(store.getState().language);
      return () => {
        isOpen = false;
        endJob();
        recognizer.releaseEngine();
      };
    },
    showStep(name) {
      endJob();
      store.setState({ step: { name } });
    },
    setLanguage(language) {
      store.setState({ language });
      const { image } = store.getState().step;
      if (image) void recognizeImage(image);
      else recognizer.preloadLanguage(language);
    },
    editText(text) {
      const { step } = store.getState();
      if (step.name === 'review') store.setState({ step: { ...step, text, isEdited: true } });
    },
    retainImage: (image) => void (retainedImage = image),
  };
}
