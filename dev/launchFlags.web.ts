import type { LaunchFlag } from './launchFlags';

const STORAGE_KEY = 'launchQuery';

// Navigation rewrites the query string, so a reload reuses the one that the window was opened with.
const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
if (navigation?.type !== 'reload' && navigation?.type !== 'back_forward') {
  sessionStorage.setItem(STORAGE_KEY, location.search);
}

export function hasLaunchFlag(flag: LaunchFlag): boolean {
  return new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '').has(flag);
}
