import type { ShortcutEvent } from './keyboardShortcuts';

const isApple = /Mac|iPhone|iPad/.test(navigator.userAgent);

/** Option types characters on a Mac, and Ctrl+Alt is AltGr on Windows, so neither is used there. */
export const SHORTCUT_MODIFIERS = isApple ? ['Control', 'Shift'] : ['Alt', 'Shift'];

function parseShortcutEvent(event: KeyboardEvent): ShortcutEvent | undefined {
  if (event.isComposing || event.metaKey) return undefined;
  if (!event.ctrlKey && !event.altKey) {
    const isInField = event.target instanceof Element && event.target.matches('input, textarea');
    return isInField ? undefined : { key: event.key, hasModifiers: false };
  }
  if (!event.shiftKey || event.ctrlKey !== isApple || event.altKey === isApple) return undefined;
  if (event.getModifierState('AltGraph')) return undefined;
  // The physical key stands in for a shifted digit and for a letter of a non-Latin layout.
  const key = /^[a-z]$/i.test(event.key)
    ? event.key.toUpperCase()
    : event.code.replace(/^(Key|Digit)/, '');
  return { key, hasModifiers: true };
}

export function addShortcutListener(listener: (event: ShortcutEvent) => boolean): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    const shortcutEvent = parseShortcutEvent(event);
    if (shortcutEvent && listener(shortcutEvent)) event.preventDefault();
  }
  // TextInput stops the propagation of keydown, so the listener uses the capture phase.
  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
}
