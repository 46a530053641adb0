import { configure } from '@testing-library/react-native';
import { View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, randomBytes, getRandomValues } =
    jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues,
    digestStringAsync: async (_algorithm: string, text: string) =>
      createHash('sha256').update(text).digest('hex'),
    getRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
  };
});
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: async () => undefined,
}));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    ...jest.requireActual('expo-secure-store'),
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: jest.fn(async (key: string) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void values.delete(key)),
    clearMockValues: () => values.clear(),
  };
});

afterEach(() => {
  jest.clearAllMocks();
  jest.requireMock('expo-secure-store').clearMockValues?.();
});

// React Native's mock of View lacks the layout methods of a real host instance.
Object.assign(View.prototype, {
  getBoundingClientRect: () => ({
    x: 0,
    y: 0,
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
    width: 0,
    height: 0,
  }),
});

// The stack navigator probes this deprecated export, whose getter logs a warning.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  value: undefined,
});
