import { showChoiceDialog } from '../../components/dialog/showChoiceDialog';
import { showToast } from '../../components/toast/toastStore';
import { t } from '../../i18n';
import { openAppSettings } from '../../platform/appSettings';
import { PhotoAccessDeniedError } from '../../platform/files/types';

export async function reportPickerError(error: unknown): Promise<void> {
  if (!(error instanceof PhotoAccessDeniedError)) {
    return showToast({
      message: t('attachments.pickerFailed'),
      detail: t('attachments.pickerFailedDetail'),
    });
  }
  const shouldOpenSettings = await showChoiceDialog({
    title: t('attachments.photoAccessDenied'),
    message: t('attachments.photoAccessDeniedDetail'),
    choices: [{ value: true, label: t('scan.openSettings') }],
  });
  if (shouldOpenSettings) openAppSettings?.();
}
