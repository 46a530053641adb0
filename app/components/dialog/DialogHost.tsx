import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { TransitionView } from '../../platform/TransitionView';
import { useDismissRequest } from '../../platform/useDismissRequest';
import { View } from '../../platform/View';
import { Text } from '../Text';
import { dialogStore, type DialogEntry } from './dialogStore';
import { ModalLayer } from './ModalLayer';

function Dialog({ entry }: { entry: DialogEntry }): ReactNode {
  const { title, message, isDismissible = true, renderContent, renderFooter, close } = entry;
  const dismissDialog = (): void => (isDismissible ? close() : undefined);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;
  useDismissRequest(true, dismissDialog);
  return (
    <ModalLayer label={title} onDismiss={dismissDialog} className="max-w-[360px] bg-elevated">
      <ScrollView
        className="grow-0"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pt-5"
        persistentScrollbar
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <Text
          role="heading"
          variant="header"
          numberOfLines={3}
          className="text-center font-semibold"
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="textMuted" className="mt-1 text-center">
            {message}
          </Text>
        )}
        <View className="mt-2">{renderContent?.(close)}</View>
      </ScrollView>
      {renderFooter && (
        <View
          className={`gap-2 border-t px-4 pb-4 pt-3 ${isScrollable ? 'border-border' : 'border-transparent'}`}
        >
          {renderFooter(close)}
        </View>
      )}
    </ModalLayer>
  );
}

/** Renders the open dialogs above `children`, which screen readers skip meanwhile. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const { dialogs, pendingResolvers } = useStore(dialogStore);
  const isCovered = dialogs.length > 0;
  useEffect(() => {
    if (pendingResolvers.length === 0) return;
    dialogStore.setState((state) => ({
      pendingResolvers: state.pendingResolvers.slice(pendingResolvers.length),
    }));
    pendingResolvers.forEach((resolve) => resolve());
  }, [pendingResolvers]);
  useEffect(() => () => dialogStore.setState(dialogStore.getInitialState()), []);

  return (
    <View className="flex-1">
      <View collapsable={false} className="flex-1" aria-hidden={isCovered}>
        {children}
      </View>
      {dialogs.map((entry) => (
        <TransitionView
          fadesIn
          key={entry.id}
          collapsable={false}
          style={[StyleSheet.absoluteFill, entry !== dialogs.at(-1) && { opacity: 0 }]}
          aria-hidden={entry !== dialogs.at(-1)}
        >
          <Dialog entry={entry} />
        </TransitionView>
      ))}
    </View>
  );
}
