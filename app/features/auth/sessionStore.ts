import { useStore } from 'zustand';
import type { User } from '../../../contract/api';
import { createDeviceStore } from '../../data/deviceStore';
import { createRuntimeSingleton } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';

export type SignOutReason = 'requested' | 'revoked' | 'planEnded' | 'deviceErased';

export interface SessionState {
  user: User | null;
  /** Why the latest session ended; null before the first sign-in and while signed in. */
  signOutReason: SignOutReason | null;
  /** True until the server has confirmed the sign-out, which alone removes a browser's cookie. */
  isRevocationPending: boolean;
}

/** Who is signed in. It holds no token. */
export const getSessionStore = createRuntimeSingleton(({ database }) =>
  createDeviceStore<SessionState>(database, 'session', {
    user: null,
    signOutReason: null,
    isRevocationPending: false,
  }),
);

export function useSignedInUser(): User | null {
  return useStore(getSessionStore(useRuntime()), (state) => state.user);
}
