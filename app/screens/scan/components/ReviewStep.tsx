import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, TextInput, useWindowDimensions } from 'react-native';
import { countCharacters } from '../../../../contract/text';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../design/theme';
import { t } from '../../../i18n';
import { announceMessage } from '../../../platform/announce';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import { useIsKeyboardVisible } from '../../../platform/useIsKeyboardVisible';
import { View } from '../../../platform/View';
import { ScannedImage } from './ScannedImage';

const MAX_IMAGE_HEIGHT = 180;

interface ReviewStepProps {
  imageUri: string;
  text: string;
  onChangeText: (text: string) => void;
  onRetry: () => void;
  onInsert: (shouldAttachImage: boolean) => void;
}

export function ReviewStep({
  imageUri,
  text,
  onChangeText,
  onRetry,
  onInsert,
}: ReviewStepProps): ReactNode {
  const { colors, typography } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  const imageHeight = Math.min(MAX_IMAGE_HEIGHT, useWindowDimensions().height / 5);
  const [shouldAttachImage, setShouldAttachImage] = useState(false);
  useEffect(() => announceMessage(t('scan.reviewHint')), []);

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-4 pt-4">
        {!isKeyboardVisible && (
          <View className="mb-4" style={{ height: imageHeight }}>
            <ScannedImage uri={imageUri} />
          </View>
        )}
        <View className="mb-1.5 flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" color="textMuted">
            {t('scan.reviewHint')}
          </Text>
          <Text variant="label" color="textMuted">
            {t('common.characterCount', { count: countCharacters(text) })}
          </Text>
        </View>
        <View className="min-h-28 grow">
          <TextInput
            aria-label={t('scan.recognizedText')}
            multiline
            autoFocus={DEVICE_KIND === 'computer'}
            autoCapitalize="none"
            autoCorrect={false}
            smartInsertDelete={false}
            textAlignVertical="top"
            value={text}
            onChangeText={onChangeText}
            className="absolute inset-0 rounded-control border border-border p-3 focus:border-primary"
            style={[typography.body, { color: colors.text }]}
          />
        </View>
        <View className="py-2">
          <Checkbox
            label={t('scan.attachImage')}
            isChecked={shouldAttachImage}
            onChange={setShouldAttachImage}
          />
        </View>
      </ScrollView>
      <View className="flex-row gap-3 px-4 pb-4">
        <Button label={t('common.retry')} variant="secondary" onPress={onRetry} className="grow" />
        <Button
          label={t('scan.insert')}
          disabled={text.trim() === ''}
          onPress={() => onInsert(shouldAttachImage)}
          className="grow-[4]"
        />
      </View>
    </>
  );
}
