import { useEffect, useEffectEvent } from 'react';
import { isDialogOpen } from '../../components/dialog/dialogStore';
import { t } from '../../i18n';
import { getCurrentRouteName } from '../../navigation/navigationRef';
import {
  addShortcutListener,
  SHORTCUT_MODIFIERS,
  type ShortcutEvent,
} from '../../platform/keyboardShortcuts';

/**
 * With the modifiers, Chrome reserves A, B, C, I, N, P, T, W, X and Z, and macOS text fields
 * reserve A, B, E, F, N, P and V.
 */
const SHORTCUT_KEYS = {
  selectTab: '1–9',
  previousTab: 'J',
  nextTab: 'L',
  allTabs: 'K',
  newTab: 'O',
  newNote: 'D',
  search: 'S',
  addSection: 'H',
  copyPrompt: 'Y',
  undoAction: 'U',
  showShortcuts: '?',
};

type ShortcutName = keyof typeof SHORTCUT_KEYS;

const SHORTCUT_NAMES = Object.keys(SHORTCUT_KEYS) as ShortcutName[];

function findShortcut({ key, hasModifiers }: ShortcutEvent): ShortcutName | undefined {
  if (!hasModifiers) return key === SHORTCUT_KEYS.showShortcuts ? 'showShortcuts' : undefined;
  return /^[1-9]$/.test(key)
    ? 'selectTab'
    : SHORTCUT_NAMES.find((name) => SHORTCUT_KEYS[name] === key);
}

/** Returns the shortcuts for display; empty on a platform that has none. */
export function listShortcuts(): { label: string; keys: string[] }[] {
  if (SHORTCUT_MODIFIERS.length === 0) return [];
  return SHORTCUT_NAMES.map((name) => ({
    label: t(`shortcutNames.${name}`),
    keys: [...(name === 'showShortcuts' ? [] : SHORTCUT_MODIFIERS), SHORTCUT_KEYS[name]],
  }));
}

function areShortcutsEnabled(): boolean {
  const routeName = getCurrentRouteName();
  return (routeName === 'Workspace' || routeName === 'Editor') && !isDialogOpen();
}

/** Runs `handlers` while the Workspace or the Editor is in front. */
export function useShortcuts(
  handlers: Partial<Record<ShortcutName, (key: string) => unknown>>,
): void {
  const handleShortcut = useEffectEvent((event: ShortcutEvent): boolean => {
    const name = findShortcut(event);
    const handler = name && areShortcutsEnabled() ? handlers[name] : undefined;
    handler?.(event.key);
    return handler !== undefined;
  });
  useEffect(() => addShortcutListener((event) => handleShortcut(event)), []);
}
