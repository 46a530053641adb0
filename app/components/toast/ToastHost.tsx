import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsPanelLayout, useIsWideLayout } from '../../design/layout';
import { LIST_WIDTH, RAIL_WIDTH, SHADOWS } from '../../design/tokens';
import { TransitionView } from '../../platform/TransitionView';
import { View } from '../../platform/View';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { expireToast, hideToast, runToastAction, toastStore, type Toast } from './toastStore';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 10_000;
/** Clears the bottom bar and the floating button. */
const PHONE_POSITION = { left: 0, right: 0, marginBottom: 144 };
/** Clears the bottom bar, and stays below a centred panel. */
const TABLET_POSITION = { left: 64, right: 64, marginBottom: 72 };
/** At the foot of the note list, where it covers none of the Editor. */
const WIDE_POSITION = { left: RAIL_WIDTH, width: LIST_WIDTH, marginBottom: 16 };

function ToastPill({ toast }: { toast: Toast }): ReactNode {
  const { message, detail, action } = toast;
  useEffect(() => {
    // A no-op in browsers, where the host's status role announces the content.
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].join(' ').trim());
    const timer = setTimeout(
      () => expireToast(toast),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      className="min-h-11 max-w-[440px] shrink flex-row items-center rounded-3xl bg-inverse"
      style={{ boxShadow: SHADOWS.raised, pointerEvents: action ? 'auto' : 'none' }}
    >
      <View className={`shrink py-2.5 pl-5 ${action ? '' : 'pr-5'}`}>
        <Text
          variant="label"
          color="onInverse"
          numberOfLines={action && 4}
          className="text-center font-medium"
        >
          {message}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            color="onInverse"
            numberOfLines={3}
            className="mt-0.5 text-center"
          >
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          feedback="opacity"
          onPress={runToastAction}
          className="justify-center self-stretch rounded-3xl pl-4 pr-5"
        >
          <Text variant="label" color="inversePrimary" className="font-bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost(): ReactNode {
  const toast = useStore(toastStore, (state) => state.toast);
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const centredPosition = useIsPanelLayout() ? TABLET_POSITION : PHONE_POSITION;
  useEffect(() => hideToast, []);
  return (
    <View
      testID="toast"
      role="status"
      pointerEvents="box-none"
      className="absolute flex-row justify-center px-4"
      style={[isWide ? WIDE_POSITION : centredPosition, { bottom: insets.bottom }]}
    >
      {toast && (
        <TransitionView fadesIn pointerEvents="box-none" style={{ flexShrink: 1 }}>
          <ToastPill toast={toast} />
        </TransitionView>
      )}
    </View>
  );
}
