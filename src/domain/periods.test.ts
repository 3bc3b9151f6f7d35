import { ALL_TIME } from './dates';
import { getComparisonRanges, getPeriodUnit, setRangeBound } from './periods';

const buildRange = (startDate, endDate) => ({ startDate, endDate });

describe('getComparisonRanges', () => {
  it('compares the same days of a month in progress', () => {
    expect(getComparisonRanges('month', '2026-10', '2026-10-22')).toEqual({
      current: buildRange('2026-10-01', '2026-10-22'),
      previous: buildRange('2026-09-01', '2026-09-22'),
    });
  });

  it('compares whole months in the past', () => {
    expect(getComparisonRanges('month', '2026-09', '2026-10-22')).toEqual({
      current: buildRange('2026-09-01', '2026-09-30'),
      previous: buildRange('2026-08-01', '2026-08-31'),
    });
  });

  it('stops at the end of a shorter previous month', () => {
    const { previous } = getComparisonRanges('month', '2027-03', '2027-03-30');

    expect(previous.endDate).toBe('2027-02-28');
  });

  it('compares the same days of a year in progress', () => {
    const { previous } = getComparisonRanges('year', '2026-03', '2026-10-22');

    expect(previous).toEqual(buildRange('2025-01-01', '2025-10-22'));
  });
});

it.each([
  [buildRange('2026-02-01', '2026-02-28'), 'month'],
  [buildRange('2026-01-01', '2026-12-31'), 'year'],
  [ALL_TIME, 'allTime'],
  [buildRange('2026-02-01', '2026-02-27'), null],
])('getPeriodUnit maps %j to %s', (range, expectedUnit) => {
  expect(getPeriodUnit(range)).toBe(expectedUnit);
});

it('setRangeBound moves the end when the start passes it', () => {
  const range = buildRange('2026-10-01', '2026-10-10');

  expect(setRangeBound(range, 'startDate', '2026-10-15')).toEqual(
    buildRange('2026-10-15', '2026-10-15'),
  );
});
