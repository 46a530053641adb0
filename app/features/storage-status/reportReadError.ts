import { showToast } from '../../components/toast/toastStore';
import { t } from '../../i18n';

export function reportReadError(error: unknown): void {
  console.error('Storage read failed', error);
  showToast({ message: t('storage.readFailed') });
}
