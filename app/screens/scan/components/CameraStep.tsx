import { lightFormat } from 'date-fns/lightFormat';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAutoFocus } from '../../../features/keyboard/useAutoFocus';
import { t } from '../../../i18n';
import { CameraPreview, HAS_TORCH } from '../../../platform/camera/CameraPreview';
import type { CameraHandle } from '../../../platform/camera/types';
import type { PickedFile } from '../../../platform/files/types';
import { useDismissRequest } from '../../../platform/useDismissRequest';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';

interface CameraStepProps {
  onPhoto: (photo: PickedFile) => void;
  onBack: () => void;
}

export function CameraStep({ onPhoto, onBack }: CameraStepProps): ReactNode {
  const { getCurrentTime } = useRuntime().services;
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const shutterRef = useAutoFocus(status === 'ready');
  const retryButtonRef = useAutoFocus(status === 'failed');
  useDismissRequest(true, onBack);

  function capturePhoto(): void {
    setStatus('capturing');
    const time = lightFormat(getCurrentTime(), 'yyyy-MM-dd HH.mm.ss');
    cameraRef.current?.takePhoto(t('scan.photoName', { time })).then(
      (photo) => (cameraRef.current ? onPhoto(photo) : photo.release()),
      () => setStatus('failed'),
    );
  }

  if (status === 'failed') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('scan.cameraFailed')}
        message={t('scan.cameraFailedDetail')}
      >
        <Button
          ref={retryButtonRef}
          label={t('common.retry')}
          onPress={() => setStatus('starting')}
        />
        <Button label={t('common.back')} variant="plain" onPress={onBack} />
      </EmptyState>
    );
  }
  return (
    <View className="flex-1 gap-3 p-4">
      <View className="flex-1 items-center justify-center overflow-hidden rounded-dialog bg-black">
        <CameraPreview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
        {status !== 'ready' && <ActivityIndicator aria-label={t('common.loading')} color="white" />}
      </View>
      <Text variant="label" color="textMuted" className="text-center">
        {t('scan.cameraHint')}
      </Text>
      <View className="flex-row items-center justify-around">
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
        <Touchable
          ref={shutterRef}
          aria-label={t('scan.takePhoto')}
          feedback="opacity"
          disabled={status !== 'ready'}
          onPress={capturePhoto}
          className="h-[72px] w-[72px] rounded-full border-[3px] border-primary p-1"
        >
          <View className="flex-1 rounded-full bg-primary" />
        </Touchable>
        <View className="w-11">
          {HAS_TORCH && (
            <IconButton
              icon={isTorchOn ? 'flash' : 'flash-off-outline'}
              color={isTorchOn ? 'primary' : 'text'}
              label={t(isTorchOn ? 'scan.turnLightOff' : 'scan.turnLightOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
    </View>
  );
}
