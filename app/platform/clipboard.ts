import { setStringAsync } from 'expo-clipboard';

/** Rejects when the write fails. */
export async function writeClipboardText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
}
