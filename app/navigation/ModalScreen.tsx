import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ModalLayer } from '../components/dialog/ModalLayer';
import { Screen } from '../components/Screen';
import { useIsPanelLayout } from '../design/layout';
import { useDismissRequest } from '../platform/useDismissRequest';
import { View } from '../platform/View';
import { navigateBack } from './navigationRef';

interface ModalScreenProps {
  /** The accessible name of the panel. */
  label: string;
  /** Sizes the panel to its content instead of giving it a fixed height. */
  fitsContent?: boolean;
  children: ReactNode;
}

/** A full page on phones and a centred panel on larger screens. Escape and Android Back close it. */
export function ModalScreen({ label, fitsContent = false, children }: ModalScreenProps): ReactNode {
  const isFocused = useIsFocused();
  useDismissRequest(isFocused, navigateBack);
  if (!useIsPanelLayout()) return <Screen>{children}</Screen>;
  return (
    // Only the topmost of stacked panels is visible.
    <View className={`flex-1 ${isFocused ? '' : 'opacity-0'}`}>
      <ModalLayer
        label={label}
        onDismiss={navigateBack}
        className={`max-w-[520px] border border-border bg-background ${fitsContent ? '' : 'h-[720px]'}`}
      >
        {children}
      </ModalLayer>
    </View>
  );
}
