const SERVICE_WORKER_URL = '/service-worker.js';
const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;

export async function registerServiceWorker(
  signal: AbortSignal,
  onUpdateReady: () => void,
): Promise<void> {
  // Absent on an insecure origin and in some private windows.
  if (!('serviceWorker' in navigator)) return;
  const registration = await navigator.serviceWorker.register(SERVICE_WORKER_URL);

  function checkWorkers(): void {
    // The first worker has no active predecessor, and is not an update.
    if (registration.waiting && registration.active) onUpdateReady();
    registration.installing?.addEventListener('statechange', checkWorkers, { signal });
  }
  registration.addEventListener('updatefound', checkWorkers, { signal });
  checkWorkers();

  // A check fails while offline; the next one repeats it.
  const checkForUpdate = (): void => void registration.update().catch(() => undefined);
  const timer = setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  window.addEventListener('online', checkForUpdate, { signal });
}

export async function activateWaitingWorker(): Promise<void> {
  const worker = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!worker) return;
  await new Promise((resolve) => {
    // The browser holds a page load until an activating worker is ready.
    worker.addEventListener('statechange', resolve, { once: true });
    worker.postMessage({ type: 'SKIP_WAITING' });
  });
}
