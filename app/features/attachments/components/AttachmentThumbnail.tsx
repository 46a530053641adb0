import { useState, type ReactNode } from 'react';
import { Image, Keyboard, StyleSheet } from 'react-native';
import type { Attachment } from '../../../../contract/records';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { navigateTo } from '../../../navigation/navigationRef';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { TransferOverlay, TransferRetryButton } from '../../sync/components/TransferOverlay';
import { removeAttachment } from '../attachmentCommands';
import { getFileIcon } from '../fileDescription';
import { isDisplayable } from '../photoFormats';
import { useAttachmentUri } from '../useAttachmentUri';

export function AttachmentThumbnail({ attachment }: { attachment: Attachment }): ReactNode {
  const { id, noteId, fileName, localUri } = attachment;
  const { database } = useRuntime();
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const imageLocalUri = isDisplayable(attachment) && !hasImageFailed ? localUri : null;
  const { uri, isMissing } = useAttachmentUri(imageLocalUri);
  const showsImage = imageLocalUri !== null && !isMissing;
  const handleRemove = (): void => void removeAttachment(database, attachment);

  return (
    <View className="flex-row">
      <View>
        <Touchable
          aria-label={fileName}
          accessibilityActions={[{ name: 'remove', label: t('attachments.remove') }]}
          onAccessibilityAction={handleRemove}
          feedback="opacity"
          onPress={() => {
            Keyboard.dismiss();
            navigateTo('AttachmentPreview', { noteId, attachmentId: id });
          }}
          onLongPress={handleRemove}
          onKeyDown={({ key }) => (key === 'Delete' || key === 'Backspace') && handleRemove()}
          tooltip={fileName}
          className={`h-14 min-w-14 items-center justify-center overflow-hidden rounded-control bg-surface web:focus-visible:outline-offset-2 ${showsImage ? 'border border-border' : 'max-w-32 gap-0.5 px-2'}`}
        >
          {uri !== null && (
            <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
              <Image
                source={{ uri }}
                resizeMethod="resize"
                onError={() => setHasImageFailed(true)}
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
          {!showsImage && (
            <>
              <Icon name={getFileIcon(attachment)} size={22} color="textMuted" />
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                ellipsizeMode="middle"
                maxFontSizeMultiplier={1.2}
                className="max-w-full"
              >
                {fileName}
              </Text>
            </>
          )}
        </Touchable>
        <TransferOverlay attachment={attachment} />
      </View>
      <TransferRetryButton attachment={attachment} />
    </View>
  );
}
