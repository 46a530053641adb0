import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { isLive } from '../../../data/selectors';
import { reportPickerError } from '../../../features/attachments/reportPickerError';
import { exportTabs, importFiles } from '../../../features/import-export/importExport';
import { t } from '../../../i18n';
import { navigateTo } from '../../../navigation/navigationRef';
import { pickDocuments } from '../../../platform/files/pickers';
import { useRuntime } from '../../../runtime/RuntimeContext';

export function NotesGroup(): ReactNode {
  const runtime = useRuntime();
  const listTabIds = (): string[] =>
    runtime.database
      .getState()
      .tabs.filter(isLive)
      .map(({ id }) => id);
  return (
    <ListGroup title={t('settings.notes')}>
      <ListRow
        icon="folder-open-outline"
        label={t('settings.import')}
        detail={t('settings.importDetail')}
        onPress={() =>
          pickDocuments().then((files) => importFiles(runtime, files), reportPickerError)
        }
      />
      <ListRow
        icon="download-outline"
        label={t('settings.export')}
        detail={t('settings.exportDetail')}
        onPress={() => exportTabs(runtime, listTabIds())}
      />
      <ListRow
        icon="trash-outline"
        label={t('settings.recentlyDeleted')}
        trailingIcon="chevron-forward"
        onPress={() => navigateTo('RecentlyDeleted')}
      />
    </ListGroup>
  );
}
