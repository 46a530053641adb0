import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { openDialog } from '../../components/dialog/dialogStore';
import { showChoiceDialog } from '../../components/dialog/showChoiceDialog';
import { useTheme } from '../../design/theme';
import { eraseDevice } from '../../features/auth/eraseDevice';
import { t } from '../../i18n';
import { DEVICE_KIND } from '../../platform/deviceKind';
import type { AppRuntime } from '../../runtime/runtime';

function ErasureProgress({
  erasure,
  onError,
}: {
  erasure: Promise<boolean>;
  onError: () => void;
}): ReactNode {
  const { colors } = useTheme();
  useEffect(() => void erasure.then((isErased) => isErased || onError()), [erasure, onError]);
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={{ margin: 12 }}
    />
  );
}

/**
 * Blocks all input until the app relaunches, since nothing typed meanwhile would be stored.
 * Resolves only when erasing failed and the user declined to retry.
 */
export async function eraseWithDialog(runtime: AppRuntime): Promise<void> {
  const erasure = eraseDevice(runtime).then(
    () => true,
    () => false,
  );
  await openDialog({
    title: t(`deleteAccount.erasing.${DEVICE_KIND}`),
    isDismissible: false,
    renderContent: (close) => <ErasureProgress erasure={erasure} onError={close} />,
  });
  const shouldRetry = await showChoiceDialog({
    title: t(`deleteAccount.eraseFailed.${DEVICE_KIND}`),
    message: t('deleteAccount.eraseFailed.message'),
    choices: [{ value: true, label: t('common.retry') }],
  });
  if (shouldRetry) await eraseWithDialog(runtime);
}
