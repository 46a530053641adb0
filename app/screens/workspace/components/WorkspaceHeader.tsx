import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Logo } from '../../../components/Logo';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { navigateTo } from '../../../navigation/navigationRef';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { openSearch } from '../searchFocus';
import { AllTabsButton } from './AllTabsButton';

export function WorkspaceHeader(): ReactNode {
  const runtime = useRuntime();
  const title = (
    <View className="flex-row items-center gap-2">
      <Logo />
      <Text role="heading" variant="header" numberOfLines={1} className="shrink font-semibold">
        {t('common.appName')}
      </Text>
    </View>
  );
  return (
    <ScreenHeader title={title} hasBorder={false}>
      <IconButton
        icon="search-outline"
        size={22}
        label={t('search.open')}
        onPress={() => openSearch(runtime)}
      />
      <AllTabsButton />
      <IconButton
        icon="settings-outline"
        size={22}
        label={t('navigation.settings')}
        onPress={() => navigateTo('Settings')}
      />
    </ScreenHeader>
  );
}
