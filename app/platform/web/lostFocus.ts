const COVERED_SELECTOR = '[inert], [aria-hidden=true]';
/** In order of preference. */
const FALLBACK_SELECTORS = [
  '[role=dialog]',
  '[role=tab][aria-selected=true]',
  '[aria-current=page]',
];

let fallbackElement: HTMLElement | undefined;

export function isCovered(element: Element): boolean {
  return element.closest(COVERED_SELECTOR) !== null;
}

/** Returns true when no visible control has the focus, other than as a fallback. */
export function isFocusLost(): boolean {
  const { activeElement, body } = document;
  if (!activeElement || activeElement === body) return true;
  return activeElement === fallbackElement || isCovered(activeElement);
}

function focusFallback(): void {
  if (!isFocusLost()) return;
  const element = FALLBACK_SELECTORS.flatMap((selector) => [
    ...document.querySelectorAll<HTMLElement>(selector),
  ]).find((candidate) => !isCovered(candidate));
  element?.focus({ preventScroll: true });
  fallbackElement = element;
}

/** Refocuses after a key has removed or hidden the focused control. Returns the function that stops it. */
export function recoverLostFocus(): () => void {
  const listeners = new AbortController();
  const options = { capture: true, signal: listeners.signal };
  let hadFocus = false;
  function trackFocus({ type }: Event): void {
    hadFocus = type === 'focusin';
    fallbackElement = undefined;
  }
  window.addEventListener('focusin', trackFocus, options);
  window.addEventListener('pointerdown', trackFocus, options);
  window.addEventListener('keyup', () => hadFocus && setTimeout(focusFallback), options);
  return () => listeners.abort();
}
