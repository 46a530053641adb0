import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { DeletionGrantResponse } from '../../../../contract/api';
import { showToast } from '../../../components/toast/toastStore';
import { useApiMutation } from '../../../features/api/queryClient';
import { deleteAccount } from '../../../features/auth/account';
import { t } from '../../../i18n';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { eraseWithDialog } from '../eraseWithDialog';

/** `mutate` takes whether to erase the device too. */
export function useAccountDeletion(
  grant?: DeletionGrantResponse,
): UseMutationResult<void, Error, boolean> {
  const runtime = useRuntime();
  const navigation = useNavigation();
  return useApiMutation({
    async mutationFn(shouldErase: boolean) {
      await deleteAccount(runtime, grant);
      if (shouldErase) await eraseWithDialog(runtime);
      showToast({
        message: t('deleteAccount.success'),
        detail: t(`deleteAccount.successDetail.${DEVICE_KIND}`),
      });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
