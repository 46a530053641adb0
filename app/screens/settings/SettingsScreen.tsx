import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsWideLayout } from '../../design/layout';
import { t } from '../../i18n';
import { MainLayout } from '../../navigation/MainLayout';
import { navigateBack } from '../../navigation/navigationRef';
import { AboutGroup } from './components/AboutGroup';
import { AppearanceGroup } from './components/AppearanceGroup';
import { NotesGroup } from './components/NotesGroup';

export function SettingsScreen(): ReactNode {
  const isWide = useIsWideLayout();
  const content = (
    <>
      <ScreenHeader title={t('navigation.settings')} onBack={isWide ? undefined : navigateBack} />
      <ScrollView contentContainerClassName="w-full max-w-[640px] gap-5 self-center p-4 pb-8">
        <AppearanceGroup />
        <NotesGroup />
        <AboutGroup />
      </ScrollView>
    </>
  );
  return isWide ? (
    <MainLayout current="Settings">{content}</MainLayout>
  ) : (
    <Screen>{content}</Screen>
  );
}
