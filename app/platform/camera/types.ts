import type { Ref } from 'react';
import type { PickedFile } from '../files/types';

/** After `denied` the system asks again; after `blocked` only its settings can grant access. */
export type CameraAccess = 'undetermined' | 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface CameraHandle {
  takePhoto(fileName: string): Promise<PickedFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}
