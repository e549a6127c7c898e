import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this phone. redux-persist resets them after a read error, so nothing here is irreplaceable. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** An ISO 3166-1 alpha-2 code or `other`. Null follows the phone's region. */
  crisisCountry: string | null;
  readsCaptionsAloud: boolean;
  timerMinuteCount: number;
}

const initialState: Preferences = {
  appearance: 'system',
  crisisCountry: null,
  readsCaptionsAloud: true,
  timerMinuteCount: 10,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
