import type { Entitlement } from '../../contract/entitlement';
import type { Configuration } from '../configuration';

export function getQuotaBytes(
  { storageQuotaBytes }: Configuration,
  entitlement: Entitlement,
): number {
  return entitlement.state === 'trial' ? storageQuotaBytes.trial : storageQuotaBytes.subscription;
}
