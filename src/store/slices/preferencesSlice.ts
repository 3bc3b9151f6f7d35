import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '../../domain/types';

interface PreferencesState {
  currentBookId: string | null;
  appearance: Appearance;
}

const initialState: PreferencesState = {
  currentBookId: null,
  appearance: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setCurrentBookId(state, action: PayloadAction<string | null>) {
      state.currentBookId = action.payload;
    },
    setAppearance(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
});

export const { setCurrentBookId, setAppearance } = preferencesSlice.actions;
