/** Follows the navigator's own URL update, and stays below Safari's rate limit for `replaceState`. */
const UPDATE_DELAY_MS = 300;

export function setWindowLocation(title: string, url: string | undefined): () => void {
  const timer = setTimeout(() => {
    document.title = title;
    if (url) history.replaceState(history.state, '', url);
  }, UPDATE_DELAY_MS);
  return () => clearTimeout(timer);
}

function discardMirroredUrl(): void {
  if (location.pathname === '/') history.replaceState(history.state, '', '/');
}

export function ignoreMirroredUrls(): void {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (navigation?.type === 'reload' || navigation?.type === 'back_forward') discardMirroredUrl();
  window.addEventListener('popstate', discardMirroredUrl);
}
