import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../app/components/Button';
import { Text } from '../../app/components/Text';
import { showToast } from '../../app/components/toast/toastStore';
import { getBilling } from '../../app/features/billing/billing';
import { useEntitlement } from '../../app/features/billing/entitlementStore';
import { View } from '../../app/platform/View';
import { useRuntime } from '../../app/runtime/RuntimeContext';
import { PURCHASE_OUTCOMES, type FakeBilling } from '../billing-fake';
import { DEV_ACTIONS } from './devActions';

function ControlGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <Text variant="label" className="font-semibold">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}

function OutcomeGroup({ billing }: { billing: FakeBilling }): ReactNode {
  const selectedOutcome = useStore(billing.outcome);
  return (
    <ControlGroup title="Purchase outcome">
      {PURCHASE_OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          isCompact
          label={outcome}
          aria-current={outcome === selectedOutcome}
          variant={outcome === selectedOutcome ? 'primary' : 'secondary'}
          onPress={() => billing.outcome.setState(outcome)}
        />
      ))}
    </ControlGroup>
  );
}

export function DevControls(): ReactNode {
  const runtime = useRuntime();
  const { plan, state } = useEntitlement();
  const billing = getBilling(runtime);
  return (
    <View className="gap-4">
      <Text variant="label" color="textMuted" className="text-center">
        {`plan: ${plan}, state: ${state}`}
      </Text>
      {'outcome' in billing && <OutcomeGroup billing={billing as FakeBilling} />}
      {Object.entries(DEV_ACTIONS).map(([title, actions]) => (
        <ControlGroup key={title} title={title}>
          {Object.entries(actions).map(([label, runAction]) => (
            <Button
              key={label}
              isCompact
              label={label}
              variant="secondary"
              onPress={() =>
                runAction(runtime).then(
                  () => showToast({ message: `${label}: done` }),
                  (error: Error) =>
                    showToast({ message: `${label}: failed`, detail: error.message }),
                )
              }
            />
          ))}
        </ControlGroup>
      ))}
    </View>
  );
}
