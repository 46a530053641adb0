import type { LinkListener } from './openedLinks';

export function subscribeToOpenedLinks(listener: LinkListener, signal: AbortSignal): void {
  function reportLocation(): void {
    const { href, hash, pathname, search } = location;
    if (hash === '') return;
    // The fragment holds a token, which must not stay in the address bar or the history.
    history.replaceState(history.state, '', pathname + search);
    listener(href);
  }
  window.addEventListener('hashchange', reportLocation, { signal });
  reportLocation();
}
