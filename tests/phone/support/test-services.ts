import { createServerBilling } from '../../../app/features/billing/createServerBilling';
import type { AppServices } from '../../../app/runtime/runtime';
import { createMemoryStorage } from '../../support/memory-storage';

export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    apiBaseUrl: null,
    storageName: 'test',
    storage: createMemoryStorage(),
    createBilling: createServerBilling,
    getCurrentTime: () => Date.now(),
    ...overrides,
  };
}
