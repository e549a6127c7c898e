import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** `failed` means that the stored session could not be read. */
  status: 'starting' | 'failed' | 'signedOut' | 'signedIn';
  uid: string | null;
  /** The account that is or was last signed in, until it is erased from this phone. */
  lastUid: string | null;
  isLockEnabled: boolean;
  /** While true, no personal content may be shown. */
  isLocked: boolean;
}

const initialState: SessionState = {
  status: 'starting',
  uid: null,
  lastUid: null,
  isLockEnabled: false,
  isLocked: false,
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
