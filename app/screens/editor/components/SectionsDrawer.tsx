import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scrim } from '../../../components/dialog/Scrim';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useIsFirstFrame } from '../../../components/useIsFirstFrame';
import { MOTION_DURATION_MS } from '../../../design/tokens';
import { t } from '../../../i18n';
import { TransitionView } from '../../../platform/TransitionView';
import { useDismissRequest } from '../../../platform/useDismissRequest';
import { useModalFocus } from '../../../platform/useModalFocus';
import { View } from '../../../platform/View';

const DRAWER_WIDTH = 320;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface SectionsDrawerProps {
  isOpen: boolean;
  /** Extends the drawer under the system bars. */
  isFullScreen: boolean;
  onClose: () => void;
  /** Called when the drawer has slid out. */
  onClosed: () => void;
  children: ReactNode;
}

export function SectionsDrawer({
  isOpen,
  isFullScreen,
  onClose,
  onClosed,
  children,
}: SectionsDrawerProps): ReactNode {
  const safeAreaInsets = useSafeAreaInsets();
  const { top, right, bottom, left } = isFullScreen ? safeAreaInsets : NO_INSETS;
  const panelRef = useRef<View>(null);
  // The transition needs one frame in the closed position to start from.
  const isShown = !useIsFirstFrame() && isOpen;
  const handleClosed = useEffectEvent(onClosed);

  useModalFocus(panelRef);
  useDismissRequest(isOpen, onClose);
  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => handleClosed(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <View
      inert={!isOpen}
      aria-hidden={!isOpen}
      className="absolute flex-row justify-end overflow-hidden"
      style={{
        top: -top,
        right: -right,
        bottom: -bottom,
        left: -left,
        pointerEvents: isOpen ? 'auto' : 'none',
      }}
    >
      <TransitionView style={[StyleSheet.absoluteFill, { opacity: isShown ? 1 : 0 }]}>
        <Scrim onPress={onClose} />
      </TransitionView>
      <TransitionView
        style={{
          width: '80%',
          maxWidth: DRAWER_WIDTH + right,
          transform: [{ translateX: isShown ? 0 : DRAWER_WIDTH + right }],
        }}
      >
        <View
          ref={panelRef}
          role="dialog"
          aria-modal={isOpen}
          aria-label={t('editor.sections')}
          onAccessibilityEscape={onClose}
          className="flex-1 bg-elevated"
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom }}
        >
          <ScreenHeader title={t('editor.sections')}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </ScreenHeader>
          {children}
        </View>
      </TransitionView>
    </View>
  );
}
