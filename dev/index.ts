import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createApp } from '../app/App';
import { createServerBilling } from '../app/features/billing/createServerBilling';
import { getServerAddress } from '../app/platform/serverAddress';
import { createFakeBilling } from './billing-fake';
import { DevOverlay } from './controls/DevOverlay';
import { createDemoStorage } from './demoStorage';
import { hasLaunchFlag } from './launchFlags';

const isDemo = hasLaunchFlag('demo');
const storageName = isDemo ? 'softreturn-demo' : 'softreturn';
const storage = createAsyncStorage(storageName);

registerRootComponent(
  createApp(
    {
      apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? getServerAddress() ?? null,
      storageName,
      storage: isDemo ? createDemoStorage(storage) : storage,
      createBilling: hasLaunchFlag('store') ? createServerBilling : createFakeBilling,
      getCurrentTime: () => Date.now(),
    },
    DevOverlay,
  ),
);
