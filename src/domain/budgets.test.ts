import { getBudgetStatus, getRemainingAmountPerDay } from './budgets';

describe('getBudgetStatus', () => {
  it.each([
    [0, 'onTrack'],
    [7999, 'onTrack'],
    [8000, 'almostSpent'],
    [10000, 'almostSpent'],
    [10001, 'over'],
  ])('classifies %i of 10000 as %s', (spentMinor, expectedStatus) => {
    expect(getBudgetStatus({ spentMinor, limitMinor: 10000 })).toBe(
      expectedStatus,
    );
  });
});

describe('getRemainingAmountPerDay', () => {
  const budget = { limitMinor: 5500, spentMinor: 4715 };

  it('divides by the remaining days, including today, and rounds down', () => {
    expect(getRemainingAmountPerDay(budget, '2026-10-22')).toBe(78);
  });

  it('returns the whole remainder on the last day of the month', () => {
    expect(getRemainingAmountPerDay(budget, '2028-02-29')).toBe(785);
  });
});
