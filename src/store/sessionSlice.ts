import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** `failed` means that the stored session could not be read. */
  status: 'starting' | 'failed' | 'signedOut' | 'signedIn';
  uid: string | null;
  /** The account that is or was last signed in, until it is erased from this phone. */
  lastUid: string | null;
  /** How long the app may be in the background before it locks. An account without the app lock has no key. */
  lockDelaysMsByUid: Record<string, number>;
  /** While true, no personal content may be shown. */
  isLocked: boolean;
  /** The system prompts and pickers that the app has opened and is waiting for. */
  systemPromptCount: number;
}

const initialState: SessionState = {
  status: 'starting',
  uid: null,
  lastUid: null,
  lockDelaysMsByUid: {},
  isLocked: false,
  systemPromptCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    updateSession: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updateSession } = sessionSlice.actions;

/** Returns null if the app lock is off. While signed out, the last account's setting applies. */
export function selectLockDelayMs({
  session,
}: {
  session: Pick<SessionState, 'lastUid' | 'lockDelaysMsByUid'>;
}): number | null {
  return session.lastUid === null ? null : (session.lockDelaysMsByUid[session.lastUid] ?? null);
}
