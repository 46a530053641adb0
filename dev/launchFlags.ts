/**
 * `demo` opens the sample projects, `dev` shows the developer controls, and `store` uses the
 * production billing against the development server's stand-in store.
 */
export type LaunchFlag = 'demo' | 'dev' | 'store';

/** On a phone the flags come from the environment: `EXPO_PUBLIC_LAUNCH_FLAGS=demo npm run dev`. */
export function hasLaunchFlag(flag: LaunchFlag): boolean {
  return process.env.EXPO_PUBLIC_LAUNCH_FLAGS?.split(',').includes(flag) ?? false;
}
