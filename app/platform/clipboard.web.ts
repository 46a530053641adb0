/**
 * Safari requires the call within the user gesture. expo-clipboard is not used, because it can
 * report success after a failed write.
 */
export async function writeClipboardText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
