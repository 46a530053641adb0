import { sendRequest } from '../../app/features/api/apiClient';
import { replaceStoredData } from '../../app/features/auth/eraseDevice';
import { signOut } from '../../app/features/auth/session';
import { refreshEntitlement } from '../../app/features/billing/entitlementChecks';
import { setPurchases } from '../../app/features/billing/entitlementStore';
import type { KeyValueStorage } from '../../app/data/storage';
import { writeSecret } from '../../app/platform/secrets';
import type { AppRuntime } from '../../app/runtime/runtime';
import { NO_PURCHASES } from '../../contract/entitlement';
import { createFakeBilling } from '../billing-fake';
import { DEMO_WORKSPACE } from '../demoWorkspace';
import { seedWorkspace, type WorkspaceSeed } from '../seedWorkspace';
import type { Fault } from '../server/faults';
import type { StoreAction } from '../server/store-actions';

type DevAction = (runtime: AppRuntime) => Promise<unknown>;

function createStoreAction(action: StoreAction): DevAction {
  return async (runtime) => {
    const { purchases } = await createFakeBilling(runtime).runStoreAction(action);
    setPurchases(runtime, 'device', purchases);
    await refreshEntitlement(runtime);
  };
}

async function resetCustomer(runtime: AppRuntime): Promise<void> {
  signOut(runtime, 'requested');
  await writeSecret(runtime.services.storageName, 'customerSecret', null);
  setPurchases(runtime, 'device', NO_PURCHASES);
  setPurchases(runtime, 'account', NO_PURCHASES);
}

function createSeedAction(tabs: WorkspaceSeed['tabs']): DevAction {
  return async (runtime) => {
    const entries: Record<string, string> = {};
    const recordingStorage: KeyValueStorage = {
      getMany: async () => ({}),
      getAllKeys: async () => [],
      setMany: async (values) => void Object.assign(entries, values),
      removeMany: async () => undefined,
    };
    await seedWorkspace(recordingStorage, { tabs }, runtime.database.createId);
    signOut(runtime, 'requested');
    await replaceStoredData(runtime, entries);
  };
}

function createFaultAction(fault?: Fault): DevAction {
  return (runtime) =>
    sendRequest(runtime, { method: fault ? 'PUT' : 'DELETE', path: '/dev/faults', body: fault });
}

const SAMPLE_NOTES = (DEMO_WORKSPACE.tabs ?? []).flatMap(({ notes = [] }) => notes);
const LARGE_WORKSPACE_TABS = Array.from({ length: 50 }, (_tab, tabIndex) => ({
  name: `Project ${tabIndex + 1}`,
  notes: Array.from({ length: 100 }, (_note, noteIndex) => ({
    title: `Note ${tabIndex + 1}.${noteIndex + 1}`,
    sections: SAMPLE_NOTES[(tabIndex + noteIndex) % SAMPLE_NOTES.length]?.sections ?? [],
  })),
}));

/** Actions by group title and button label. */
export const DEV_ACTIONS: Record<string, Record<string, DevAction>> = {
  Store: {
    'Expire plan': createStoreAction('expire'),
    'Enter grace': createStoreAction('enterGrace'),
    Renew: createStoreAction('renew'),
    Refund: createStoreAction('refund'),
    'New customer': resetCustomer,
  },
  'Server faults': {
    None: createFaultAction(),
    'Delay 3 s': createFaultAction({ mode: 'delay', delayMs: 3000 }),
    'Time out': createFaultAction({ mode: 'delay', delayMs: 60_000 }),
    'Drop requests': createFaultAction({ mode: 'dropRequest' }),
    'Drop responses': createFaultAction({ mode: 'dropResponse' }),
    'Refuse (503)': createFaultAction({ mode: 'refuse', status: 503 }),
  },
  'Sign out and replace all notes with': {
    Nothing: createSeedAction([]),
    'Sample projects': createSeedAction(DEMO_WORKSPACE.tabs),
    '5,000 notes': createSeedAction(LARGE_WORKSPACE_TABS),
  },
};
