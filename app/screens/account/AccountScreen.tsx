import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { canSync } from '../../../contract/entitlement';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSignedInUser } from '../../features/auth/sessionStore';
import { useEntitlement } from '../../features/billing/entitlementStore';
import { getEndedProduct } from '../../features/billing/purchases';
import { SyncGroup } from '../../features/sync/components/SyncGroup';
import { t } from '../../i18n';
import { MainLayout } from '../../navigation/MainLayout';
import { navigateTo } from '../../navigation/navigationRef';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PlanGroup } from './components/PlanGroup';
import { SessionGroup } from './components/SessionGroup';

export function AccountScreen(): ReactNode {
  const entitlement = useEntitlement();
  const user = useSignedInUser();
  const hasServer = useRuntime().services.apiBaseUrl !== null;
  // A user whose plan has ended cannot sign in, but may still have an account.
  const canDeleteAccount = user !== null || (hasServer && getEndedProduct(entitlement) !== null);
  return (
    <MainLayout current="Account">
      <ScreenHeader title={t('navigation.account')} />
      <ScrollView contentContainerClassName="w-full max-w-[640px] gap-5 self-center p-4 pb-8">
        <PlanGroup />
        <SyncGroup />
        {user && <SessionGroup user={user} />}
        {!user && hasServer && (
          <ListGroup title={t('account.signedOut')}>
            <ListRow
              icon="log-in-outline"
              iconColor="primary"
              label={t('signIn.title')}
              aria-label={t('signIn.title')}
              detail={t(canSync(entitlement) ? 'account.signInToSync' : 'account.signInOptional')}
              trailingIcon="chevron-forward"
              onPress={() => navigateTo('SignIn')}
            />
          </ListGroup>
        )}
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            label={t('privacy.title')}
            trailingIcon="chevron-forward"
            onPress={() => navigateTo('Privacy')}
          />
          {canDeleteAccount && (
            <ListRow
              isDestructive
              icon="trash-outline"
              label={t('deleteAccount.title')}
              onPress={() => navigateTo('DeleteAccount')}
            />
          )}
        </ListGroup>
      </ScrollView>
    </MainLayout>
  );
}
