import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { isCovered } from './web/lostFocus';

const TABBABLE_SELECTOR =
  ':is(a[href], button, input, textarea, [tabindex]):not([disabled], [tabindex="-1"])';

function wrapTabFocus(container: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== 'Tab') return;
  const elements = [...container.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR)];
  if (event.shiftKey) elements.reverse();
  if (event.target === elements.at(-1) || (event.target === container && event.shiftKey)) {
    event.preventDefault();
    elements[0]?.focus();
  }
}

export function useModalFocus(containerRef: RefObject<View | null>, isEnabled = true): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const container = containerRef.current as unknown as HTMLElement | null;
    if (!isEnabled || !container) return undefined;
    const handleKeyDown = (event: KeyboardEvent): void => wrapTabFocus(container, event);
    const reclaimFocus = ({ target }: FocusEvent): void => {
      if (isCovered(target as Element) && !isCovered(container))
        container.focus({ preventScroll: true });
    };
    container.tabIndex = -1;
    if (!container.contains(document.activeElement)) container.focus({ preventScroll: true });
    container.addEventListener('keydown', handleKeyDown, true);
    document.addEventListener('focusin', reclaimFocus);
    return () => {
      document.removeEventListener('focusin', reclaimFocus);
      container.removeEventListener('keydown', handleKeyDown, true);
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [containerRef, isEnabled, opener]);
}
