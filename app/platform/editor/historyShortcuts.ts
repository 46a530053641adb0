/**
 * Calls `listener` for the system's undo and redo commands. On phones these act inside the native
 * field and arrive as ordinary input. Returns the function that removes the listener.
 */
export function addHistoryShortcutListener(
  _listener: (direction: 'undo' | 'redo') => void,
): () => void {
  return () => undefined;
}
