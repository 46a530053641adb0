import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { encodeJpeg } from '../files/web/encodeJpeg';
import type { CameraPreviewProps } from './types';

export const HAS_TORCH = false;

/** expo-camera's web view is mirrored and takes the default 640 x 480, too coarse for a page. */
const CONSTRAINTS = { video: { facingMode: 'environment', width: 3840, height: 2160 } };

export function CameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({
    async takePhoto(fileName) {
      if (!videoRef.current) throw new Error('takePhoto was called without a mounted camera');
      return encodeJpeg(videoRef.current, fileName);
    },
  }));

  useEffect(() => {
    const tracksPromise = navigator.mediaDevices.getUserMedia(CONSTRAINTS).then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
        for (const track of stream.getTracks()) track.onended = () => reportError();
        return stream.getTracks();
      },
      () => void reportError(),
    );
    return () => void tracksPromise.then((tracks) => tracks?.forEach((track) => track.stop()));
  }, []);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
