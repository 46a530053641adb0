import { useState, type ReactNode } from 'react';
import type { Attachment } from '../../../../contract/records';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast/toastStore';
import { removeAttachment } from '../../../features/attachments/attachmentCommands';
import { formatFileSize, getFileIcon } from '../../../features/attachments/fileDescription';
import { isDisplayable } from '../../../features/attachments/photoFormats';
import { useAttachmentUri } from '../../../features/attachments/useAttachmentUri';
import { useAutoFocus } from '../../../features/keyboard/useAutoFocus';
import { t } from '../../../i18n';
import { navigateBack } from '../../../navigation/navigationRef';
import { FILE_SHARE_METHOD, shareFile } from '../../../platform/files/shareFile';
import { View } from '../../../platform/View';
import { ZoomableImage } from '../../../platform/ZoomableImage';
import { useRuntime } from '../../../runtime/RuntimeContext';

export function AttachmentPreview({ attachment }: { attachment: Attachment }): ReactNode {
  const { fileName, mimeType, sizeBytes, localUri } = attachment;
  const { database } = useRuntime();
  const { uri, isMissing } = useAttachmentUri(localUri);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const shareButtonRef = useAutoFocus(uri !== null);
  const absence = localUri === null ? 'notDownloaded' : isMissing ? 'missing' : null;
  const showsImage = absence === null && isDisplayable(attachment) && !hasImageFailed;
  const placeholder = absence ?? FILE_SHARE_METHOD;

  function handleShare(): void {
    if (uri === null) return;
    setIsSharing(true);
    shareFile({ uri, fileName, mimeType })
      .catch(() => showToast({ message: t('attachments.shareFailed') }))
      .finally(() => setIsSharing(false));
  }

  function handleRemove(): void {
    navigateBack();
    void removeAttachment(database, attachment);
  }

  return (
    <>
      {showsImage ? (
        <View className="flex-1 overflow-hidden bg-surface">
          {uri !== null && (
            <ZoomableImage uri={uri} label={fileName} onError={() => setHasImageFailed(true)} />
          )}
        </View>
      ) : (
        <EmptyState
          icon={getFileIcon(attachment)}
          title={t(`attachments.placeholders.${placeholder}.title`)}
          message={t(`attachments.placeholders.${placeholder}.message`)}
        />
      )}
      <View className="items-center gap-3 border-t border-border p-4">
        <Text variant="label" color="textMuted" className="text-center">
          {t('attachments.previewFooter', { size: formatFileSize(sizeBytes) })}
        </Text>
        <View className="w-full max-w-[420px] flex-row flex-wrap gap-3">
          <Button
            label={t('attachments.remove')}
            icon="trash-outline"
            variant="secondary"
            onPress={handleRemove}
            className="grow"
          />
          <Button
            ref={shareButtonRef}
            label={t(`attachments.${FILE_SHARE_METHOD}`)}
            icon={`${FILE_SHARE_METHOD}-outline`}
            disabled={uri === null}
            isBusy={isSharing}
            onPress={handleShare}
            className="grow"
          />
        </View>
      </View>
    </>
  );
}
