import { createSlice } from '@reduxjs/toolkit';

export interface LockState {
  isLocked: boolean;
  /** File picks and sign-ins that resume after an unlock. */
  externalTaskCount: number;
}

const initialState: LockState = { isLocked: false, externalTaskCount: 0 };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    startExternalTask(state) {
      state.externalTaskCount += 1;
    },
    finishExternalTask(state) {
      state.externalTaskCount -= 1;
    },
  },
});

export const { startExternalTask, finishExternalTask } = lockSlice.actions;
