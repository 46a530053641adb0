import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { createApp } from '../../../app/App';
import type { AppRuntime, AppServices } from '../../../app/runtime/runtime';
import { useRuntime } from '../../../app/runtime/RuntimeContext';
import { seedWorkspace, type WorkspaceSeed } from '../../../dev/seedWorkspace';
import { createMemoryStorage } from '../../support/memory-storage';
import { createTestServices } from './test-services';

const PHONE_WINDOW = { width: 390, height: 800, scale: 3, fontScale: 1 };

interface RenderOptions extends Partial<AppServices> {
  seed?: WorkspaceSeed;
  storage?: ReturnType<typeof createMemoryStorage>;
}

/** Renders the whole app on a phone-sized window. To restart, `closeApp` and pass the same `storage`. */
export async function renderApp({
  seed,
  storage = createMemoryStorage(),
  ...overrides
}: RenderOptions = {}) {
  // The app runs on real timers, so updates outside act() are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  if (seed) await seedWorkspace(storage, seed, randomUUID);
  const runtimes: AppRuntime[] = [];
  function RuntimeProbe() {
    const runtime = useRuntime();
    useEffect(() => void runtimes.push(runtime), [runtime]);
    return null;
  }
  const App = createApp(createTestServices({ storage, ...overrides }), RuntimeProbe);
  render(<App />);
  await waitFor(() => expect(runtimes).toHaveLength(1), { timeout: 50_000 });
  const runtime = runtimes[0]!;
  async function closeApp() {
    screen.unmount();
    await runtime.database.waitForWrites();
  }
  return { runtime, storage, closeApp };
}

/** Presses the first accessible button with this name and lets resolved promises run. */
export async function pressButton(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name });
  await act(async () => void fireEvent.press(button!));
}
