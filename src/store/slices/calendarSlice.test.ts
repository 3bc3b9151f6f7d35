import { calendarSlice, setSelectedMonth, setToday } from './calendarSlice';

const getSelectedDate = (today, selectedDate, action) =>
  calendarSlice.reducer({ today, selectedDate }, action).selectedDate;

it('follows today into the next month', () => {
  expect(
    getSelectedDate('2027-01-31', '2027-01-31', setToday('2027-02-01')),
  ).toBe('2027-02-01');
});

it('keeps a past month selected when today changes', () => {
  expect(
    getSelectedDate('2027-01-31', '2026-06-01', setToday('2027-02-01')),
  ).toBe('2026-06-01');
});

it('keeps the selected day while today is unchanged', () => {
  expect(
    getSelectedDate('2027-01-31', '2027-01-05', setToday('2027-01-31')),
  ).toBe('2027-01-05');
});

it('selects today when the current month is selected', () => {
  expect(
    getSelectedDate('2027-01-20', '2026-06-01', setSelectedMonth('2027-01')),
  ).toBe('2027-01-20');
});
