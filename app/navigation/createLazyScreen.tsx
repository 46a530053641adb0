import type { ComponentType, ReactNode } from 'react';
import { Button } from '../components/Button';
import {
  createLazyComponent,
  type LazyComponent,
  type LazyFallbackProps,
} from '../components/createLazyComponent';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { t } from '../i18n';
import { navigateBack } from './navigationRef';

function ScreenFallback({ onRetry }: LazyFallbackProps): ReactNode {
  if (!onRetry) return null;
  return (
    <Screen>
      <ScreenHeader hasBorder={false} onBack={navigateBack} />
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.screenFailed')}
        message={t('common.screenFailedDetail')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  return createLazyComponent(loadScreen, ScreenFallback);
}
