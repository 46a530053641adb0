import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { ListGroup } from '../../../components/ListGroup';
import { Text } from '../../../components/Text';
import { describeError } from '../../../features/api/describeError';
import { Notice } from '../../../features/api/Notice';
import { FormStep } from '../../../features/auth/components/FormScreen';
import { ManageSubscriptionRow } from '../../../features/billing/ManageSubscriptionRow';
import { useProducts } from '../../../features/billing/useProducts';
import { t } from '../../../i18n';
import { navigateBack } from '../../../navigation/navigationRef';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import { View } from '../../../platform/View';

/** The second tap of a double tap on the previous step must not confirm the deletion. */
const ENABLE_DELAY_MS = 600;

interface DeletionConfirmationProps {
  email: string;
  isBusy: boolean;
  error: Error | null;
  onConfirm: (shouldErase: boolean) => void;
}

export function DeletionConfirmation({
  email,
  isBusy,
  error,
  onConfirm,
}: DeletionConfirmationProps): ReactNode {
  const [shouldErase, setShouldErase] = useState(false);
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const manageUrl = useProducts().data?.manageUrl;
  return (
    <FormStep
      isDestructive
      icon="trash-outline"
      heading={t('deleteAccount.question')}
      message={t('deleteAccount.message', { email })}
    >
      <ListGroup>
        <View className="px-4 pb-3 pt-1">
          <Checkbox
            label={t(`deleteAccount.erase.${DEVICE_KIND}`)}
            isChecked={shouldErase}
            onChange={(isChecked) => isBusy || setShouldErase(isChecked)}
          />
          <Text
            aria-live="polite"
            variant="label"
            color={shouldErase ? 'danger' : 'textMuted'}
            className="-mt-1 pl-9"
          >
            {t(shouldErase ? 'deleteAccount.eraseDetail' : 'deleteAccount.keepDetail')}
          </Text>
        </View>
      </ListGroup>
      <ListGroup>
        <Text variant="label" color="textMuted" className="px-4 py-3">
          {t('deleteAccount.subscription')}
        </Text>
        {manageUrl && <ManageSubscriptionRow url={manageUrl} />}
      </ListGroup>
      {error && <Notice {...describeError(error)} />}
      <View className="gap-2">
        <Button
          variant="danger"
          label={t('deleteAccount.title')}
          isBusy={isBusy}
          disabled={!isEnabled}
          onPress={() => onConfirm(shouldErase)}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={isBusy}
          onPress={navigateBack}
        />
      </View>
    </FormStep>
  );
}
