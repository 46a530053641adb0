import './design/global.css';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { UnsupportedFormatError } from './data/openDatabase';
import { ThemeProvider } from './design/theme';
import { ignoreMirroredUrls } from './platform/windowLocation';
import { restartApp } from './platform/windowSession';
import type { AppRuntime, AppServices } from './runtime/runtime';
import { RuntimeContext } from './runtime/RuntimeContext';
import { RunningApp } from './startup/RunningApp';
import { startRuntime } from './startup/startRuntime';
import { StartupScreen, type StartupProblem } from './startup/StartupScreen';
import { ThemedRoot } from './startup/ThemedRoot';

/** Creates the root component. `Overlay` renders above the screens, with access to the runtime. */
export function createApp(services: AppServices, Overlay?: ComponentType): ComponentType {
  ignoreMirroredUrls();
  return function App(): ReactNode {
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState<AppRuntime | StartupProblem>();

    useEffect(() => {
      const controller = new AbortController();
      startRuntime(services, controller, () => setOutcome('otherWindow')).then(
        setOutcome,
        (error: unknown) => {
          console.error('startRuntime failed', error);
          setOutcome(error instanceof UnsupportedFormatError ? 'newerFormat' : 'readFailed');
        },
      );
      return () => controller.abort();
    }, [attempt]);

    // The native splash screen stays until the first view mounts.
    if (outcome === undefined) return null;
    if (typeof outcome === 'string') {
      return (
        <ThemeProvider>
          <ThemedRoot>
            <StartupScreen
              problem={outcome}
              onRestart={() => restartApp(() => setAttempt(attempt + 1))}
            />
          </ThemedRoot>
        </ThemeProvider>
      );
    }
    return (
      <RuntimeContext value={outcome}>
        <RunningApp>{Overlay && <Overlay />}</RunningApp>
      </RuntimeContext>
    );
  };
}
