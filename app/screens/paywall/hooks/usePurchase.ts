import { useEffect, useRef } from 'react';
import type { Entitlement } from '../../../../contract/entitlement';
import { useApiMutation } from '../../../features/api/queryClient';
import { getBilling, type PurchaseAction } from '../../../features/billing/billing';
import { setPurchases } from '../../../features/billing/entitlementStore';
import { hasPaidPlan } from '../../../features/billing/purchases';
import { useRuntime } from '../../../runtime/RuntimeContext';

export interface Purchase {
  /** The running or latest action. */
  action: PurchaseAction | undefined;
  /** `empty` is a restore that found nothing. */
  status: 'idle' | 'pending' | 'success' | 'empty' | 'error';
  error: Error | null;
  start(action: PurchaseAction): void;
  cancel(): void;
}

/** Runs one purchase at a time, and stops waiting for the store when the screen closes. */
export function usePurchase(): Purchase {
  const runtime = useRuntime();
  const controllerRef = useRef<AbortController>(null);
  const { mutate, variables, status, data, error } = useApiMutation({
    mutationFn: ({ action, signal }: { action: PurchaseAction; signal: AbortSignal }) =>
      getBilling(runtime)[action](signal),
    onSuccess: ({ purchases }: Entitlement) => setPurchases(runtime, 'device', purchases),
    onSettled: () => (controllerRef.current = null),
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = variables?.action;
  const isEmpty = action === 'restore' && data && !hasPaidPlan(data.purchases, data.checkedAt);
  return {
    action,
    status: isEmpty ? 'empty' : status,
    error,
    start(nextAction) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      mutate({ action: nextAction, signal: controllerRef.current.signal });
    },
    cancel: () => controllerRef.current?.abort(),
  };
}
