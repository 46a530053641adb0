import type { Attachment } from '../../../contract/records';
import type { IconName } from '../../components/Icon';
import { t } from '../../i18n';

const KILOBYTE = 1024;
const ICON_BY_MEDIA_TYPE = new Map<string | undefined, IconName>([
  ['image', 'image-outline'],
  ['audio', 'musical-notes-outline'],
  ['video', 'videocam-outline'],
]);

export function getFileIcon({ localUri, mimeType }: Attachment): IconName {
  if (localUri === null) return 'cloud-download-outline';
  return ICON_BY_MEDIA_TYPE.get(mimeType.split('/')[0]) ?? 'document-text-outline';
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KILOBYTE) return t('attachments.bytes', { count: sizeBytes });
  const kilobytes = Math.round(sizeBytes / KILOBYTE);
  if (kilobytes < 1000) return t('attachments.kilobytes', { size: kilobytes });
  return t('attachments.megabytes', { size: Math.round((10 * kilobytes) / KILOBYTE) / 10 });
}
