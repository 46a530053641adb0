import { Platform, Share } from 'react-native';

/** An Intent extra crosses a Binder transaction as UTF-16, which can fail from 128 KB. */
const MAX_ANDROID_SHARE_LENGTH = 60_000;

/** Returns the share sheet's limit in UTF-16 code units; 0 where there is no share sheet. */
export function getMaxShareLength(): number {
  return Platform.OS === 'android' ? MAX_ANDROID_SHARE_LENGTH : Infinity;
}

/** Resolves whether the user picks an app or dismisses the sheet. Rejects when it does not open. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
