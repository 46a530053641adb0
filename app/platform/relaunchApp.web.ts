export async function relaunchApp(): Promise<void> {
  history.replaceState(null, '', '/');
  location.reload();
}
