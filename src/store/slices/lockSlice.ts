import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LockState {
  isLocked: boolean;
  /** True in the background, where it is unknown whether the app will lock. */
  isCovered: boolean;
  /** Counts down to 0. Passcode input is disabled while it is positive. */
  lockoutSeconds: number;
  /** True when unlocking must keep the screens as they were. */
  shouldResume: boolean;
  /** The React key of the lock screen, which starts anew at each relock. */
  lockScreenKey: number;
}

const initialState: LockState = {
  isLocked: false,
  isCovered: false,
  lockoutSeconds: 0,
  shouldResume: false,
  lockScreenKey: 0,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    coverApp(state, action: PayloadAction<{ shouldResume: boolean }>) {
      state.isCovered = true;
      if (!state.isLocked) {
        state.shouldResume = action.payload.shouldResume;
      }
    },
    uncoverApp(state) {
      state.isCovered = false;
    },
    lockApp(state) {
      state.isLocked = true;
      state.isCovered = false;
      state.lockScreenKey += 1;
    },
    unlockApp(state) {
      state.isLocked = false;
    },
    setLockoutSeconds(state, action: PayloadAction<number>) {
      state.lockoutSeconds = action.payload;
    },
  },
});

export const { coverApp, uncoverApp, lockApp, unlockApp, setLockoutSeconds } =
  lockSlice.actions;
