import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { Entitlement } from '../../../contract/entitlement';
import type { Timestamp } from '../../../contract/records';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createDeviceStore } from '../../data/deviceStore';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatTime';
import { navigateTo } from '../../navigation/navigationRef';
import { DEVICE_KIND } from '../../platform/deviceKind';
import { View } from '../../platform/View';
import { createRuntimeSingleton, type AppRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useCurrentTime } from '../../runtime/useCurrentTime';
import { getSessionStore } from '../auth/sessionStore';
import { useEntitlement } from './entitlementStore';
import { openPaywall } from './paywall';
import { listPlanNotices, type PlanNotice } from './planNotices';
import { getEndedProduct, getExpiryTime } from './purchases';

const MIN_INLINE_ACTION_WIDTH = 560;

/** For each dismissed notice, the end of the billing period in which it was dismissed. */
const getDismissalStore = createRuntimeSingleton(({ database }) =>
  createDeviceStore<Partial<Record<PlanNotice, Timestamp>>>(database, 'dismissedPlanNotices', {}),
);

function getPeriodEnd({ trialEndsAt, renewsAt }: Entitlement): Timestamp {
  return renewsAt ?? trialEndsAt ?? 0;
}

function describeNotice(
  runtime: AppRuntime,
  notice: PlanNotice,
  entitlement: Entitlement,
): ComponentProps<typeof Banner> {
  const now = runtime.services.getCurrentTime();
  const signIn = { label: t('signIn.title'), onPress: () => navigateTo('SignIn') };
  const seePlans = { label: t('account.seePlans'), onPress: () => openPaywall(runtime) };
  const nextPlan = entitlement.purchases.ownsProLocal ? 'proLocal' : 'free';
  switch (notice) {
    case 'erased':
      return {
        icon: 'checkmark-circle-outline',
        tone: 'info',
        message: t(`planBanner.erased.${DEVICE_KIND}`),
      };
    case 'ended':
      return {
        icon: 'time-outline',
        message: t(`planBanner.ended.${getEndedProduct(entitlement) ?? 'trial'}`, {
          effect: t(`planBanner.endedEffect.${nextPlan}`),
        }),
        action: seePlans,
      };
    case 'ending':
      return {
        icon: 'time-outline',
        message: t(
          `planBanner.ending.${entitlement.state === 'trial' ? 'trial' : 'subscription'}`,
          {
            date: formatDate(getExpiryTime(entitlement) ?? now, now),
            effect: t(`planBanner.endingEffect.${nextPlan}`),
          },
        ),
        action: seePlans,
      };
    case 'signedOut':
      return { icon: 'cloud-offline-outline', message: t('planBanner.signedOut'), action: signIn };
    case 'signIn':
      return {
        icon: 'cloud-outline',
        tone: 'info',
        message: t('planBanner.signIn'),
        action: signIn,
      };
  }
}

/** In a narrow window, puts the action below the message, which would wrap after every few words. */
function WarningBanner({ action, ...props }: ComponentProps<typeof Banner>): ReactNode {
  const { width } = useWindowDimensions();
  if (!action || width >= MIN_INLINE_ACTION_WIDTH) return <Banner {...props} action={action} />;
  return (
    <View className="bg-warning">
      <Banner {...props} />
      <Touchable
        onPress={action.onPress}
        className="-mt-3 ml-[30px] min-h-11 justify-center self-start rounded-control px-3"
      >
        <Text variant="label" color="onWarning" className="font-semibold underline">
          {action.label}
        </Text>
      </Touchable>
    </View>
  );
}

/** The Workspace's dismissible notice about the plan or the session. */
export function PlanBanner(): ReactNode {
  const runtime = useRuntime();
  const entitlement = useEntitlement();
  const session = useStore(getSessionStore(runtime));
  const dismissals = useStore(getDismissalStore(runtime));
  const periodEnd = getPeriodEnd(entitlement);
  const notice = useCurrentTime((now) =>
    listPlanNotices(entitlement, session, now).find((name) => dismissals[name] !== periodEnd),
  );
  if (!notice) return null;

  const dismissNotice = (): void =>
    notice === 'erased' || notice === 'signedOut'
      ? getSessionStore(runtime).setState({ signOutReason: 'requested' })
      : getDismissalStore(runtime).setState({ [notice]: periodEnd });
  const props = { ...describeNotice(runtime, notice, entitlement), onDismiss: dismissNotice };
  return props.tone === 'info' ? <Banner {...props} /> : <WarningBanner {...props} />;
}
