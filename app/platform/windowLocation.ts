/**
 * Sets the window's title and, without adding a history entry, its URL. Returns the function that
 * cancels a pending update. A phone app has neither.
 */
export function setWindowLocation(_title: string, _url: string | undefined): () => void {
  return () => undefined;
}

/**
 * Keeps a reload or Back from following a URL of `setWindowLocation` as a link, since the view
 * state is newer. It must run before the navigator mounts.
 */
export function ignoreMirroredUrls(): void {}
