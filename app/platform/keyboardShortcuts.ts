export interface ShortcutEvent {
  /** An upper-case letter or a digit when `hasModifiers`; otherwise the typed character. */
  key: string;
  /** True when exactly `SHORTCUT_MODIFIERS` are held. False only outside a text field. */
  hasModifiers: boolean;
}

/** Empty where shortcuts are unavailable: React Native reports no hardware key outside a field. */
export const SHORTCUT_MODIFIERS: string[] = [];

/** `listener` returns true when it handled the event. Returns the function that removes it. */
export function addShortcutListener(_listener: (event: ShortcutEvent) => boolean): () => void {
  return () => undefined;
}
