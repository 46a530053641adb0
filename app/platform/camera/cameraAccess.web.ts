import type { CameraAccess } from './types';

const ACCESS_BY_STATE = { granted: 'granted', denied: 'blocked', prompt: 'undetermined' } as const;

const queryPermission = (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: 'camera' });

export async function requestCameraAccess(): Promise<CameraAccess> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!devices.some((device) => device.kind === 'videoinput')) return 'unavailable';
  const { state } = await queryPermission();
  if (state !== 'prompt') return ACCESS_BY_STATE[state];
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    // Any other error concerns the device, and the preview reports it.
    if ((error as DOMException).name !== 'NotAllowedError') return 'granted';
    return (await queryPermission()).state === 'denied' ? 'blocked' : 'denied';
  }
}

export function watchCameraAccess(listener: (access: CameraAccess) => void): () => void {
  const controller = new AbortController();
  void queryPermission().then((status) =>
    status.addEventListener('change', () => listener(ACCESS_BY_STATE[status.state]), controller),
  );
  return () => controller.abort();
}
