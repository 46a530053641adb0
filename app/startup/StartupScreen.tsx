import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { t } from '../i18n';

const ICONS = {
  readFailed: 'alert-circle-outline',
  newerFormat: 'arrow-up-circle-outline',
  otherWindow: 'browsers-outline',
} as const;

export type StartupProblem = keyof typeof ICONS;

export function StartupScreen({
  problem,
  onRestart,
}: {
  problem: StartupProblem;
  onRestart: () => void;
}): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={ICONS[problem]}
        title={t(`startup.${problem}.title`)}
        message={t(`startup.${problem}.message`)}
      >
        <Button label={t(`startup.${problem}.action`)} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}
