const EVENT_TYPES = [
  'keydown',
  'keypress',
  'beforeinput',
  'textInput',
  'input',
  'selectionchange',
  'keyup',
];

const listenersByField = new WeakMap<EventTarget, (event: Event) => void>();

function deliverFieldEvent(event: Event): void {
  const listener = event.target && listenersByField.get(event.target);
  if (!listener) return;
  event.stopPropagation();
  listener(event);
}

/**
 * Hands the keystroke events of `field` to `listener` at the window, so that neither the browser nor
 * React walks the tree for each of them. The window's other capturing listeners still receive them.
 */
export function isolateKeystrokes(field: HTMLElement, listener: (event: Event) => void): void {
  listenersByField.set(field, listener);
  for (const type of EVENT_TYPES) window.addEventListener(type, deliverFieldEvent, true);
}
