import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../design/theme';
import { useAutoFocus } from '../../../features/keyboard/useAutoFocus';
import { t } from '../../../i18n';
import type { RecognitionProgress } from '../../../platform/recognition/types';
import { View } from '../../../platform/View';
import { ScannedImage } from './ScannedImage';

interface ProgressStepProps {
  imageUri: string;
  progress: RecognitionProgress;
  onCancel: () => void;
}

export function ProgressStep({ imageUri, progress, onCancel }: ProgressStepProps): ReactNode {
  const { colors } = useTheme();
  const cancelButtonRef = useAutoFocus();
  const label = t(`scan.stages.${progress.stage}`);
  return (
    <View className="flex-1 gap-3 p-4">
      <ScannedImage uri={imageUri} />
      <Text aria-live="polite" className="mt-2 text-center font-semibold">
        {label}
      </Text>
      <View className="mb-2 h-5 justify-center px-8">
        {progress.fraction === null ? (
          <ActivityIndicator aria-label={label} color={colors.primary} />
        ) : (
          <ProgressBar label={label} fraction={progress.fraction} />
        )}
      </View>
      <Button
        ref={cancelButtonRef}
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </View>
  );
}
