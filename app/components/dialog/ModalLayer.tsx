import { useRef, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../../design/tokens';
import { useModalFocus } from '../../platform/useModalFocus';
import { View } from '../../platform/View';
import { Scrim } from './Scrim';

interface ModalLayerProps {
  label: string;
  /** Sets the size and background of the panel. */
  className: string;
  onDismiss?: () => void;
  children: ReactNode;
}

/** A centred panel over a scrim. */
export function ModalLayer({ label, className, onDismiss, children }: ModalLayerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const panelRef = useRef<View>(null);
  useModalFocus(panelRef);
  return (
    <View
      className="absolute inset-0 items-center justify-center px-4"
      style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
    >
      <Scrim onPress={onDismiss} />
      <View
        ref={panelRef}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        className={`max-h-full w-full overflow-hidden rounded-dialog ${className}`}
        style={{ boxShadow: SHADOWS.dialog }}
      >
        {children}
      </View>
    </View>
  );
}
