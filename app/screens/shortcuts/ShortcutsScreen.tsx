import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { listShortcuts } from '../../features/shortcuts/shortcuts';
import { t } from '../../i18n';
import { ModalScreen } from '../../navigation/ModalScreen';
import { navigateBack } from '../../navigation/navigationRef';
import { View } from '../../platform/View';

function ShortcutRow({ label, keys }: { label: string; keys: string[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 px-4 py-2">
      <Text className="shrink">{label}</Text>
      <View className="flex-row gap-1">
        {keys.map((key) => (
          <View
            key={key}
            className="min-w-7 items-center rounded-md border border-b-2 border-border bg-background px-2 py-0.5"
          >
            <Text variant="label" className="font-medium">
              {key}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ShortcutsScreen(): ReactNode {
  return (
    <ModalScreen label={t('settings.shortcuts')} fitsContent>
      <ScreenHeader title={t('settings.shortcuts')} onClose={navigateBack} />
      {/* The list has no control, so it takes focus itself to be scrolled by keyboard. */}
      <ScrollView tabIndex={0} contentContainerClassName="gap-4 p-4">
        <ListGroup title={t('settings.shortcutsAnywhere')}>
          {listShortcuts().map((shortcut) => (
            <ShortcutRow key={shortcut.label} {...shortcut} />
          ))}
        </ListGroup>
        <ListGroup title={t('settings.shortcutsInStrip')}>
          <ShortcutRow label={t('settings.stripMove')} keys={['←', '→', 'Home', 'End']} />
          <ShortcutRow label={t('settings.stripRename')} keys={['F2']} />
        </ListGroup>
      </ScrollView>
    </ModalScreen>
  );
}
