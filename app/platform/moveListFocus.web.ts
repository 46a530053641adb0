import type { KeyboardEvent } from 'react';

const STOP_SELECTOR = '[role=searchbox], [data-list-item]';
const DISTANCE_BY_KEY: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

export function moveListFocus(event: KeyboardEvent): void {
  const { key, target, currentTarget, nativeEvent, shiftKey, altKey, ctrlKey, metaKey } = event;
  const distance = key === 'Enter' && target instanceof HTMLInputElement ? 1 : DISTANCE_BY_KEY[key];
  if (!distance || nativeEvent.isComposing || shiftKey || altKey || ctrlKey || metaKey) return;
  const stops = [...currentTarget.querySelectorAll<HTMLElement>(STOP_SELECTOR)];
  const index = stops.indexOf(target as HTMLElement);
  if (index < 0) return;
  event.preventDefault();
  event.stopPropagation();
  stops[index + distance]?.focus();
}
