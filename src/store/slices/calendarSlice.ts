import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getMonthKey } from '../../domain/dates';
import type { LocalDate, MonthKey } from '../../domain/types';

interface CalendarState {
  today: LocalDate;
  /** Its month is the selected month of Home, Calendar and Ranking. */
  selectedDate: LocalDate;
}

/** `createAppStore` preloads both dates. */
const initialState: CalendarState = { today: '', selectedDate: '' };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    setToday(state, { payload: today }: PayloadAction<LocalDate>) {
      const showsCurrentMonth =
        getMonthKey(state.selectedDate) === getMonthKey(state.today);
      if (today !== state.today && showsCurrentMonth) {
        state.selectedDate = today;
      }
      state.today = today;
    },
    setSelectedDate(state, { payload: date }: PayloadAction<LocalDate>) {
      state.selectedDate = date;
    },
    setSelectedMonth(state, { payload: month }: PayloadAction<MonthKey>) {
      state.selectedDate =
        month === getMonthKey(state.today) ? state.today : `${month}-01`;
    },
  },
});

export const { setToday, setSelectedDate, setSelectedMonth } =
  calendarSlice.actions;
