import { useEffect, useState } from 'react';
import { requestCameraAccess, watchCameraAccess } from '../../../platform/camera/cameraAccess';
import type { CameraAccess } from '../../../platform/camera/types';

const requestPermission = (): Promise<CameraAccess> =>
  requestCameraAccess().catch(() => 'unavailable');

/** Asks for the camera on mount, and follows changes that the user makes in the settings. */
export function useCameraAccess(): [CameraAccess, () => Promise<CameraAccess>] {
  const [access, setAccess] = useState<CameraAccess>('undetermined');
  useEffect(() => {
    void requestPermission().then(setAccess);
    return watchCameraAccess(setAccess);
  }, []);

  async function requestAccess(): Promise<CameraAccess> {
    const nextAccess = access === 'granted' ? access : await requestPermission();
    setAccess(nextAccess);
    return nextAccess;
  }
  return [access, requestAccess];
}
