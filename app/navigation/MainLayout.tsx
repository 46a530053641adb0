import type { ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsWideLayout } from '../design/layout';
import { RAIL_WIDTH } from '../design/tokens';
import { t } from '../i18n';
import { useIsKeyboardVisible } from '../platform/useIsKeyboardVisible';
import { View } from '../platform/View';
import { navigateTo } from './navigationRef';

const DESTINATIONS = {
  Workspace: { icon: 'create', labelKey: 'navigation.write' },
  Account: { icon: 'person-circle', labelKey: 'navigation.account' },
  Settings: { icon: 'settings', labelKey: 'navigation.settings' },
} as const;

type Destination = keyof typeof DESTINATIONS;

interface NavigationItemProps {
  destination: Destination;
  current: Destination;
  className?: string;
}

function NavigationItem({ destination, current, className = '' }: NavigationItemProps): ReactNode {
  const { icon, labelKey } = DESTINATIONS[destination];
  const isCurrent = destination === current;
  const color = isCurrent ? 'primary' : 'textMuted';
  return (
    <Touchable
      aria-current={isCurrent && 'page'}
      accessibilityState={{ selected: isCurrent }}
      feedback={isCurrent ? 'none' : 'highlight'}
      onPress={() => navigateTo(isCurrent && destination === 'Workspace' ? 'AllTabs' : destination)}
      className={`min-h-14 items-center justify-center gap-0.5 rounded-control py-1.5 ${className}`}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} color={color} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.3}
        className={isCurrent ? 'font-semibold' : ''}
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

/** A top-level page with the bottom bar, or with the side rail on wide layouts. */
export function MainLayout({
  current,
  children,
}: {
  current: Destination;
  children: ReactNode;
}): ReactNode {
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen>
      <View className={`flex-1 ${isWide ? 'flex-row' : ''}`}>
        {isWide && (
          <View
            role="navigation"
            aria-label={t('navigation.label')}
            className="gap-2 border-r border-border bg-surface px-1 pb-2"
            style={{ minWidth: RAIL_WIDTH }}
          >
            <View className="h-12 items-center justify-center">
              <Logo size={30} />
            </View>
            <NavigationItem destination="Workspace" current={current} />
            <NavigationItem destination="Account" current={current} />
            <NavigationItem destination="Settings" current={current} className="mt-auto" />
          </View>
        )}
        <View className="min-w-0 flex-1">{children}</View>
        {!isWide && !isKeyboardVisible && (
          <View
            role="navigation"
            aria-label={t('navigation.label')}
            className="flex-row border-t border-border"
          >
            <NavigationItem destination="Workspace" current={current} className="flex-1" />
            <NavigationItem destination="Account" current={current} className="flex-1" />
          </View>
        )}
      </View>
    </Screen>
  );
}
