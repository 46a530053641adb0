import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createServerBilling } from './features/billing/createServerBilling';
import { createDesktopShell } from './platform/desktop/desktopShell';
import { getServerAddress } from './platform/serverAddress';
import { validateServerAddress } from './startup/validateServerAddress';

const STORAGE_NAME = 'softreturn';

registerRootComponent(
  createApp({
    apiBaseUrl: validateServerAddress(getServerAddress()),
    storageName: STORAGE_NAME,
    storage: createAsyncStorage(STORAGE_NAME),
    createBilling: createServerBilling,
    getCurrentTime: () => Date.now(),
    desktopShell: createDesktopShell(),
  }),
);
