import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DropTarget } from '../../features/attachments/components/DropTarget';
import { getScanRequestRef, type ScanRequest } from '../../features/scan/scanText';
import { t } from '../../i18n';
import { ModalScreen } from '../../navigation/ModalScreen';
import { navigateBack } from '../../navigation/navigationRef';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useIncomingFiles } from '../../platform/files/useIncomingFiles';
import { View } from '../../platform/View';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CameraStep } from './components/CameraStep';
import { FailureStep } from './components/FailureStep';
import { ProgressStep } from './components/ProgressStep';
import { ReviewStep } from './components/ReviewStep';
import { SourceStep } from './components/SourceStep';
import { useCameraAccess } from './hooks/useCameraAccess';
import { useScanFlow } from './hooks/useScanFlow';

function ScanPanel({ request }: { request: ScanRequest }): ReactNode {
  const { session, step, language, ...flow } = useScanFlow(request);
  const [cameraAccess, requestCameraAccess] = useCameraAccess();
  const isDragging = useIncomingFiles(useIsFocused() && step.name !== 'review', flow.receiveFiles);

  async function openCamera(): Promise<void> {
    const access = await requestCameraAccess();
    // The user can have chosen an image while a browser's prompt was open.
    if (access === 'granted' && session.store.getState().step === step) session.showStep('camera');
  }

  return (
    <ModalScreen label={t('scan.title')}>
      <ScreenHeader title={t('scan.title')} onClose={navigateBack}>
        <Touchable
          onPress={flow.showLanguageMenu}
          className="min-h-11 flex-row items-center gap-1 rounded-control px-3"
        >
          <Text variant="label" color="primary" className="font-semibold">
            {t('scan.language')}
          </Text>
          <Icon name="chevron-down" size={16} color="primary" />
        </Touchable>
      </ScreenHeader>
      <View className="flex-1">
        {step.name === 'source' && (
          <SourceStep
            cameraAccess={cameraAccess}
            onTakePhoto={openCamera}
            onChooseImage={flow.chooseImage}
          />
        )}
        {step.name === 'camera' && (
          <CameraStep onPhoto={session.recognizeImage} onBack={flow.restartScan} />
        )}
        {step.name === 'recognizing' && (
          <ProgressStep
            imageUri={step.image.uri}
            progress={step.progress}
            onCancel={flow.restartScan}
          />
        )}
        {step.name === 'review' && (
          <ReviewStep
            imageUri={step.image.uri}
            text={step.text}
            onChangeText={session.editText}
            onRetry={flow.restartScan}
            onInsert={flow.insertText}
          />
        )}
        {step.name === 'failed' && (
          <FailureStep
            failure={step.failure}
            language={language}
            onChangeLanguage={flow.showLanguageMenu}
            onRetry={
              step.failure === 'engineUnavailable'
                ? () => session.recognizeImage(step.image)
                : flow.restartScan
            }
          />
        )}
        {isDragging && <DropTarget label={t('scan.dropHere')} className="absolute inset-4" />}
      </View>
    </ModalScreen>
  );
}

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactNode {
  const [request] = useState(getScanRequestRef(useRuntime()).current);
  // After a reload or the browser's Forward button, no Editor is waiting for the text.
  useEffect(() => {
    if (!request) navigation.goBack();
  }, [navigation, request]);
  return request && <ScanPanel request={request} />;
}
