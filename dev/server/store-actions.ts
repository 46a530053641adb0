/** Shared by the development app and server, so this module imports nothing. */
export const STORE_ACTIONS = [
  'startTrial',
  'buyProLocal',
  'subscribe',
  'renew',
  'enterGrace',
  'expire',
  'refund',
  'restore',
] as const;

export type StoreAction = (typeof STORE_ACTIONS)[number];
