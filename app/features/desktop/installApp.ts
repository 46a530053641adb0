import { showChoiceDialog } from '../../components/dialog/showChoiceDialog';
import { t } from '../../i18n';
import type { InstallMethod } from '../../platform/desktop/types';
import type { AppRuntime } from '../../runtime/runtime';

/** Opens the browser's install prompt, or says where its menu has the command. */
export async function installApp({ services }: AppRuntime, method: InstallMethod): Promise<void> {
  if (method === 'prompt') return services.desktopShell?.showInstallPrompt();
  await showChoiceDialog({
    title: t('desktop.installTitle'),
    message: t(`desktop.installSteps.${method}`),
  });
}
