import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { applyUpdate } from '../../../features/desktop/appUpdates';
import { getDesktopStatus } from '../../../features/desktop/desktopStatus';
import { installApp } from '../../../features/desktop/installApp';
import { listShortcuts } from '../../../features/shortcuts/shortcuts';
import { t } from '../../../i18n';
import { navigateTo } from '../../../navigation/navigationRef';
import { useRuntime } from '../../../runtime/RuntimeContext';

export function AboutGroup(): ReactNode {
  const runtime = useRuntime();
  const { installMethod, isUpdateReady } = useStore(getDesktopStatus(runtime));
  return (
    <ListGroup title={t('common.appName')}>
      {isUpdateReady && (
        <ListRow
          icon="arrow-up-circle"
          iconColor="primary"
          label={t('desktop.restartToUpdate')}
          detail={t('desktop.restartToUpdateDetail')}
          onPress={() => applyUpdate(runtime)}
        />
      )}
      {installMethod && (
        <ListRow
          icon="laptop-outline"
          label={t('desktop.install')}
          detail={t('desktop.installDetail')}
          onPress={() => installApp(runtime, installMethod)}
        />
      )}
      {listShortcuts().length > 0 && (
        <ListRow
          icon="flash-outline"
          label={t('settings.shortcuts')}
          trailingIcon="chevron-forward"
          onPress={() => navigateTo('Shortcuts')}
        />
      )}
      <ListRow
        icon="shield-checkmark-outline"
        label={t('settings.privacy')}
        trailingIcon="chevron-forward"
        onPress={() => navigateTo('Privacy')}
      />
      <ListRow
        icon="information-circle-outline"
        label={t('settings.version')}
        trailing={
          <Text selectable color="textMuted">
            {Constants.expoConfig?.version}
          </Text>
        }
      />
    </ListGroup>
  );
}
