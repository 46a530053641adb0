import type { InstallMethod } from '../types';

/** Returns how to install from a browser that has offered no install prompt. */
export function detectInstallMethod({
  userAgent,
  maxTouchPoints,
}: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>): InstallMethod {
  const isMac = userAgent.includes('Macintosh');
  // An iPad reports itself as a Mac with a touch screen.
  if (/iPhone|iPad/.test(userAgent) || (isMac && maxTouchPoints > 1)) return 'homeScreen';
  if (userAgent.includes('Chrome/')) return 'chromiumMenu';
  return isMac && userAgent.includes('Safari/') ? 'safariDock' : 'otherBrowser';
}
