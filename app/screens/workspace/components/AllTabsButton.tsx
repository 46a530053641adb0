import { memo, type ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { navigateTo } from '../../../navigation/navigationRef';

export const AllTabsButton = memo(function AllTabsButton(): ReactNode {
  return (
    <IconButton
      icon="albums-outline"
      size={22}
      label={t('allTabs.title')}
      onPress={() => navigateTo('AllTabs')}
    />
  );
});
