import { Camera, type PermissionResponse } from 'expo-camera';
import { AppState } from 'react-native';
import type { CameraAccess } from './types';

function convertResponse({ status, canAskAgain }: PermissionResponse): CameraAccess {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

/** Shows the system's prompt unless the user has already granted or blocked access. */
export async function requestCameraAccess(): Promise<CameraAccess> {
  return convertResponse(await Camera.requestCameraPermissionsAsync());
}

/** Reports the access whenever it may have changed in the settings. Returns the unsubscribe function. */
export function watchCameraAccess(listener: (access: CameraAccess) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active')
      void Camera.getCameraPermissionsAsync().then(convertResponse).then(listener);
  });
  return () => subscription.remove();
}
