import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createPickedFile } from '../files/temporaryFiles';
import { JPEG_MIME_TYPE, JPEG_QUALITY } from '../files/types';
import type { CameraPreviewProps } from './types';

export const HAS_TORCH: boolean = true;

/** Fills its parent with the picture of the back camera. */
export function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto(fileName) {
      const picture = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!picture) throw new Error('takePhoto was called without a mounted camera');
      return createPickedFile(picture.uri, fileName, JPEG_MIME_TYPE);
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      mute
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
