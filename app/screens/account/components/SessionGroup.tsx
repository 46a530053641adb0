import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { User } from '../../../../contract/api';
import { showChoiceDialog } from '../../../components/dialog/showChoiceDialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { getQueryClient } from '../../../features/api/queryClient';
import { fetchAccount } from '../../../features/auth/account';
import { signOut } from '../../../features/auth/session';
import { t } from '../../../i18n';
import { navigateTo } from '../../../navigation/navigationRef';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import type { AppRuntime } from '../../../runtime/runtime';
import { useRuntime } from '../../../runtime/RuntimeContext';

const BYTES_PER_MEGABYTE = 1024 ** 2;
const BYTES_PER_GIGABYTE = 1024 ** 3;

function formatStorageSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_GIGABYTE
    ? t('attachments.megabytes', { size: Math.ceil(sizeBytes / BYTES_PER_MEGABYTE) })
    : t('account.gigabytes', { size: Math.round((10 * sizeBytes) / BYTES_PER_GIGABYTE) / 10 });
}

async function confirmSignOut(runtime: AppRuntime): Promise<void> {
  const isConfirmed = await showChoiceDialog({
    title: t('account.signOutQuestion'),
    message: t(`account.signOutMessage.${DEVICE_KIND}`),
    choices: [{ value: true, label: t('account.signOut') }],
  });
  if (isConfirmed) signOut(runtime, 'requested');
}

function StorageRow({ userId }: { userId: string }): ReactNode {
  const runtime = useRuntime();
  const { data, isError } = useQuery(
    { queryKey: ['account', userId], queryFn: () => fetchAccount(runtime) },
    getQueryClient(runtime),
  );
  const usage = data
    ? t('account.storageUsage', {
        used: formatStorageSize(data.storage.usedBytes),
        quota: formatStorageSize(data.storage.quotaBytes),
      })
    : t(isError ? 'account.storageUnknown' : 'common.loading');
  return (
    <ListRow
      icon="server-outline"
      label={t('account.storage')}
      trailing={
        <Text variant="label" color="textMuted" className="max-w-[55%] text-right">
          {usage}
        </Text>
      }
    />
  );
}

export function SessionGroup({ user }: { user: User }): ReactNode {
  const runtime = useRuntime();
  return (
    <ListGroup title={t('account.signedInAs', { email: user.email })}>
      <StorageRow userId={user.id} />
      <ListRow
        icon="key-outline"
        label={t(user.hasPassword ? 'setPassword.change.title' : 'setPassword.set.title')}
        trailingIcon="chevron-forward"
        onPress={() => navigateTo('SetPassword')}
      />
      <ListRow
        icon="log-out-outline"
        label={t('account.signOut')}
        onPress={() => confirmSignOut(runtime)}
      />
    </ListGroup>
  );
}
