import { useEffect, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { useAutoFocus } from '../../../features/keyboard/useAutoFocus';
import type { ScanFailure } from '../../../features/scan/scanSession';
import { t } from '../../../i18n';
import { announceMessage } from '../../../platform/announce';
import type { RecognitionLanguage } from '../../../platform/recognition/types';

const ICON_BY_FAILURE: Record<ScanFailure, IconName> = {
  noText: 'scan-outline',
  unreadableImage: 'image-outline',
  engineUnavailable: 'cloud-offline-outline',
  recognitionFailed: 'alert-circle-outline',
};

interface FailureStepProps {
  failure: ScanFailure;
  language: RecognitionLanguage;
  onRetry: () => void;
  onChangeLanguage: () => void;
}

export function FailureStep({
  failure,
  language,
  onRetry,
  onChangeLanguage,
}: FailureStepProps): ReactNode {
  const title = t(`scan.failures.${failure}.title`);
  const retryButtonRef = useAutoFocus();
  useEffect(() => announceMessage(title), [title]);
  return (
    <EmptyState
      icon={ICON_BY_FAILURE[failure]}
      title={title}
      message={t(`scan.failures.${failure}.message`)}
    >
      <Button
        ref={retryButtonRef}
        label={t('common.retry')}
        onPress={onRetry}
        className="min-w-40"
      />
      {failure === 'noText' && (
        <Button
          label={t('scan.currentLanguage', { language: t(`scan.languages.${language}`) })}
          variant="plain"
          onPress={onChangeLanguage}
        />
      )}
    </EmptyState>
  );
}
