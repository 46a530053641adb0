import {
  createContext,
  memo,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';
import { useTheme } from '../../design/theme';
import { RADII, SHADOWS } from '../../design/tokens';
import { DragArea } from '../../platform/DragArea';
import type { DragAreaProps, DragHandlers } from '../../platform/dragTypes';
import { TransitionView } from '../../platform/TransitionView';
import { View, type ViewProps } from '../../platform/View';
import {
  hasTransition,
  selectItemMotion,
  selectItemTranslation,
  type ReorderController,
} from './createReorderController';

interface ReorderableListProps extends ScrollViewProps {
  controller: ReorderController;
  ids: readonly string[];
  /** The item contains a `ReorderHandle`. During a drag, `id` may no longer be in `ids`. */
  renderItem: (id: string) => ReactNode;
  onReorder: (id: string, toIndex: number) => void;
  /** Called when an item is long-pressed and released without moving. */
  onItemMenu?: (id: string) => void;
  /** For the view around the items. `children` follow that view inside the scrolling content. */
  listProps?: ViewProps;
}

const ListContext = createContext<RefObject<ReorderableListProps> | null>(null);

interface ReorderHandleProps extends Omit<DragAreaProps, 'handlers'> {
  id: string;
  touchActivation?: DragHandlers['touchActivation'];
}

/** The part of an item that starts its drag. */
export function ReorderHandle({
  id,
  touchActivation = 'move',
  ...props
}: ReorderHandleProps): ReactNode {
  const listRef = useContext(ListContext);
  if (!listRef) throw new Error(`ReorderHandle for id ${id} is outside a ReorderableList`);
  const handlers: DragHandlers = {
    touchActivation,
    onDragStart: (point) => listRef.current.controller.startDrag(id, listRef.current.ids, point),
    onDragMove: (point) => listRef.current.controller.moveDrag(point),
    onDragEnd(isCancelled) {
      const { controller, onReorder, onItemMenu } = listRef.current;
      const { hasMoved, toIndex } = controller.endDrag(isCancelled);
      if (toIndex !== null) onReorder(id, toIndex);
      else if (!hasMoved && !isCancelled) onItemMenu?.(id);
    },
  };
  return <DragArea {...props} handlers={handlers} />;
}

interface ReorderItemProps {
  id: string;
  controller: ReorderController;
  renderItem: (id: string) => ReactNode;
}

const ReorderItem = memo(function ReorderItem({
  id,
  controller,
  renderItem,
}: ReorderItemProps): ReactNode {
  const { colors } = useTheme();
  const translation = useStore(controller.store, (state) => selectItemTranslation(state, id));
  const motion = useStore(controller.store, (state) => selectItemMotion(state, id));
  const isLifted = motion === 'dragged' || motion === 'dropping';
  const registerView = useCallback(
    (view: View | null) => controller.registerItem(id, view),
    [controller, id],
  );
  return (
    <TransitionView
      ref={registerView}
      testID="reorder-item"
      collapsable={false}
      isAnimated={hasTransition(motion)}
      style={[
        // A transform on every resting item would slow each repaint of the list.
        motion !== 'none' && {
          transform: [
            controller.isHorizontal ? { translateX: translation } : { translateY: translation },
          ],
        },
        isLifted && {
          zIndex: 1,
          backgroundColor: colors.elevated,
          borderRadius: RADII.control,
          boxShadow: SHADOWS.raised,
        },
      ]}
    >
      {renderItem(id)}
    </TransitionView>
  );
});

/** A scrolling list whose items reorder by drag, with auto-scroll at its edges. */
export function ReorderableList(props: ReorderableListProps): ReactNode {
  const {
    controller,
    ids,
    renderItem,
    onReorder: _onReorder,
    onItemMenu: _onItemMenu,
    listProps,
    onScroll,
    children,
    ...scrollProps
  } = props;
  const { isHorizontal, registerViewport, registerScrollView, registerContent } = controller;
  const displayedIds = useStore(controller.store, (state) => state.drag?.ids) ?? ids;
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });
  useEffect(() => () => void controller.endDrag(true), [controller]);
  const items = useMemo(
    () =>
      displayedIds.map((id) => (
        <ReorderItem key={id} id={id} controller={controller} renderItem={renderItem} />
      )),
    [controller, displayedIds, renderItem],
  );

  return (
    <View ref={registerViewport} collapsable={false} className="min-h-0 min-w-0 flex-1">
      <ScrollView
        ref={registerScrollView}
        horizontal={isHorizontal}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={(event) => {
          controller.trackScroll(event.nativeEvent);
          onScroll?.(event);
        }}
        {...scrollProps}
      >
        <View ref={registerContent} collapsable={false} {...listProps}>
          <ListContext value={propsRef}>{items}</ListContext>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}
