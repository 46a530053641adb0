import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { ModalScreen } from '../../navigation/ModalScreen';
import { navigateBack, navigateTo } from '../../navigation/navigationRef';
import { View } from '../../platform/View';
import { useRuntime } from '../../runtime/RuntimeContext';

const TOPICS = [
  { name: 'local', icon: 'phone-portrait-outline' },
  { name: 'ai', icon: 'chatbubble-outline' },
  { name: 'scan', icon: 'scan-outline' },
  { name: 'plans', icon: 'pricetags-outline' },
  { name: 'sync', icon: 'cloud-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const hasServer = useRuntime().services.apiBaseUrl !== null;
  return (
    <ModalScreen label={t('privacy.title')}>
      <ScreenHeader title={t('privacy.title')} onClose={navigateBack} />
      <ScrollView
        tabIndex={0}
        contentContainerClassName="w-full max-w-[520px] gap-6 self-center px-4 py-6"
      >
        {TOPICS.map(({ name, icon }) => (
          <View key={name} className="flex-row gap-3">
            <Icon name={icon} size={22} color="primary" />
            <View className="flex-1 gap-1">
              <Text role="heading" aria-level={2} className="font-semibold">
                {t(`privacy.${name}.heading`)}
              </Text>
              <Text selectable color="textMuted">
                {t(`privacy.${name}.text`)}
              </Text>
            </View>
          </View>
        ))}
        {hasServer && (
          <Button
            variant="secondary"
            label={t('deleteAccount.title')}
            onPress={() => navigateTo('DeleteAccount')}
          />
        )}
      </ScrollView>
    </ModalScreen>
  );
}
