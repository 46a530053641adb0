import { useEffect, type ReactNode } from 'react';
import { DialogHost } from '../components/dialog/DialogHost';
import { ToastHost } from '../components/toast/ToastHost';
import { ThemeProvider } from '../design/theme';
import { preloadNotes } from '../features/notes/preloadNotes';
import { TEXT_SCALES, useSetting } from '../features/settings/settingsStore';
import { reportReadError } from '../features/storage-status/reportReadError';
import { purgeExpiredItems } from '../features/trash/purge';
import { AppNavigator } from '../navigation/AppNavigator';
import { deleteTemporaryFiles } from '../platform/files/temporaryFiles';
import { useRuntime } from '../runtime/RuntimeContext';
import { waitForIdleAfterFrame } from '../runtime/waitForIdle';
import { ThemedRoot } from './ThemedRoot';

export function RunningApp({ children }: { children?: ReactNode }): ReactNode {
  const runtime = useRuntime();
  useEffect(() => {
    // This cannot wait for an idle period, by which time the user may have made a temporary file.
    try {
      deleteTemporaryFiles();
    } catch (error) {
      console.error('deleteTemporaryFiles failed', error);
    }
    void waitForIdleAfterFrame().then(async () => {
      if (runtime.signal.aborted) return;
      preloadNotes(runtime)
        .then(() => purgeExpiredItems(runtime))
        .catch(reportReadError);
      (await import('./backgroundTasks')).startBackgroundTasks(runtime);
    });
  }, [runtime]);

  return (
    <ThemeProvider preference={useSetting('theme')} textScale={TEXT_SCALES[useSetting('textSize')]}>
      <ThemedRoot>
        <DialogHost>
          <AppNavigator />
          {children}
          <ToastHost />
        </DialogHost>
      </ThemedRoot>
    </ThemeProvider>
  );
}
