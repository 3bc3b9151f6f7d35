import { getMonthWeeks } from './monthWeeks';

it.each([
  [0, 4],
  [1, 3],
  [6, 5],
])(
  'with first day %i, puts a Thursday at index %i',
  (firstDayOfWeek, expectedIndex) => {
    const [firstWeek] = getMonthWeeks('2026-10', firstDayOfWeek);

    expect(firstWeek.indexOf('2026-10-01')).toBe(expectedIndex);
  },
);

it.each([
  ['2026-02', 4],
  ['2026-08', 6],
])('gives %s %i weeks', (month, expectedWeekCount) => {
  expect(getMonthWeeks(month, 0)).toHaveLength(expectedWeekCount);
});
