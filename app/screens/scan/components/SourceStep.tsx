import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAutoFocus } from '../../../features/keyboard/useAutoFocus';
import { t } from '../../../i18n';
import { openAppSettings } from '../../../platform/appSettings';
import type { CameraAccess } from '../../../platform/camera/types';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import { ACCEPTS_INCOMING_FILES } from '../../../platform/files/useIncomingFiles';
import { View } from '../../../platform/View';
import { ScanIllustration } from './ScanIllustration';

const MIN_ILLUSTRATED_HEIGHT = 640;

interface SourceStepProps {
  cameraAccess: CameraAccess;
  onTakePhoto: () => void;
  onChooseImage: () => void;
}

export function SourceStep({
  cameraAccess,
  onTakePhoto,
  onChooseImage,
}: SourceStepProps): ReactNode {
  const isRefused = cameraAccess === 'denied' || cameraAccess === 'blocked';
  const canTakePhoto = cameraAccess !== 'blocked' && cameraAccess !== 'unavailable';
  const prefersCamera = canTakePhoto && DEVICE_KIND === 'phone';
  const chooseButtonRef = useAutoFocus();
  const hasRoomForIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <ScrollView contentContainerClassName="grow">
      {isRefused && (
        <Banner
          icon="videocam-off-outline"
          message={t(openAppSettings ? 'scan.cameraRefused' : 'scan.cameraRefusedInBrowser')}
          action={
            openAppSettings
              ? { label: t('scan.openSettings'), onPress: openAppSettings }
              : undefined
          }
        />
      )}
      {cameraAccess === 'unavailable' && (
        <Banner tone="info" icon="videocam-off-outline" message={t('scan.cameraUnavailable')} />
      )}
      <View className="grow items-center justify-center p-6">
        {hasRoomForIllustration && <ScanIllustration />}
        <Text role="heading" aria-level={2} variant="title" className="text-center font-bold">
          {t('scan.introTitle')}
        </Text>
        <Text color="textMuted" className="mt-2 max-w-[300px] text-center">
          {t('scan.introMessage')}
        </Text>
      </View>
      <View className="w-full max-w-[520px] gap-3 self-center p-4">
        <Button
          label={t('scan.takePhoto')}
          icon="camera-outline"
          variant={prefersCamera ? 'primary' : 'secondary'}
          disabled={!canTakePhoto}
          onPress={onTakePhoto}
        />
        <Button
          ref={chooseButtonRef}
          label={t('scan.chooseImage')}
          icon="image-outline"
          variant={prefersCamera ? 'secondary' : 'primary'}
          onPress={onChooseImage}
        />
        {ACCEPTS_INCOMING_FILES && (
          <Text variant="label" color="textMuted" className="text-center">
            {t('scan.pasteHint')}
          </Text>
        )}
      </View>
    </ScrollView>
  );
}
