import type { CSSProperties, PointerEvent as ReactPointerEvent, ReactNode, Ref } from 'react';
import type { PressAreaProps } from './PressArea';
import { pickAriaProps } from './web/pickAriaProps';
import { trackDrag } from './web/trackDrag';

/** A plain button, which mounts with a fraction of the components and hooks of `Pressable`. */
export function PressArea({ ref, onPress, onLongPress, ...props }: PressAreaProps): ReactNode {
  function handlePointerDown({ button, nativeEvent }: ReactPointerEvent): void {
    props.onPressIn?.();
    if (!onLongPress || button !== 0) return;
    trackDrag(nativeEvent, () => ({ touchActivation: 'longPress', onDragStart: onLongPress }));
  }
  const Element = (props.href ? 'a' : 'button') as 'button';
  return (
    <Element
      {...pickAriaProps(props)}
      ref={ref as Ref<HTMLButtonElement>}
      {...(props.href
        ? { href: props.href, target: '_blank', rel: 'noreferrer' }
        : { type: 'button' })}
      className={`press-area ${props.className ?? ''}`}
      style={props.style as CSSProperties}
      data-testid={props.testID}
      data-list-item={props.isListItem}
      disabled={props.disabled}
      // Without the attribute, Safari focuses a button neither on click nor on Tab.
      tabIndex={props.tabIndex ?? 0}
      title={props.tooltip}
      onClick={({ detail, nativeEvent }) =>
        onPress?.({
          isDoubleClick: detail === 2 && (nativeEvent as PointerEvent).pointerType !== 'touch',
          isKeyboard: detail === 0,
        })
      }
      onMouseDown={props.keepsFieldFocus ? (event) => event.preventDefault() : undefined}
      onPointerDown={handlePointerDown}
      onContextMenu={props.onContextMenu}
      onKeyDown={props.onKeyDown}
    >
      {props.children}
    </Element>
  );
}
