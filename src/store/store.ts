import {
  combineSlices,
  configureStore,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import type { Appearance, LocalDate, Settings } from '../domain/types';
import { calendarSlice } from './slices/calendarSlice';
import { entryEditorSlice } from './slices/entryEditorSlice';
import { lockSlice } from './slices/lockSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { searchSlice } from './slices/searchSlice';

const rootReducer = combineSlices(
  calendarSlice,
  entryEditorSlice,
  lockSlice,
  preferencesSlice,
  searchSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export function createAppStore(
  today: LocalDate,
  settings: Settings,
  appearance: Appearance,
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      calendar: { today, selectedDate: today },
      lock: { ...lockSlice.getInitialState(), isLocked: settings.lockEnabled },
      preferences: { currentBookId: settings.currentBookId, appearance },
    },
  });
}
