type Direction = 'undo' | 'redo';

/** A field outside the Editor keeps the browser's own history. */
const OTHER_FIELDS_SELECTOR = 'input, :not(.text-area) > textarea';
const DIRECTION_BY_INPUT_TYPE: Record<string, Direction> = {
  historyUndo: 'undo',
  historyRedo: 'redo',
};

function parseKeyEvent(event: KeyboardEvent): Direction | undefined {
  if (event.ctrlKey === event.metaKey || event.altKey || event.isComposing) return undefined;
  // The physical key stands in for a letter of a non-Latin layout.
  const key = /^[ -~]$/.test(event.key) ? event.key.toUpperCase() : event.code.replace('Key', '');
  if (key === 'Z') return event.shiftKey ? 'redo' : 'undo';
  return key === 'Y' && event.ctrlKey && !event.shiftKey ? 'redo' : undefined;
}

export function addHistoryShortcutListener(listener: (direction: Direction) => void): () => void {
  function handleCommand(event: Event, direction: Direction | undefined): void {
    if (!direction || (event.target as Element).matches(OTHER_FIELDS_SELECTOR)) return;
    event.preventDefault();
    // The browser's history spans all fields, so it can target one that lacks the focus.
    if (!document.activeElement?.matches(OTHER_FIELDS_SELECTOR)) listener(direction);
  }

  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  window.addEventListener(
    'keydown',
    (event) => handleCommand(event, parseKeyEvent(event)),
    options,
  );
  // The Edit menu and the context menu send no key event.
  window.addEventListener(
    'beforeinput',
    (event) => handleCommand(event, DIRECTION_BY_INPUT_TYPE[event.inputType]),
    options,
  );
  return () => controller.abort();
}
