import { getAxisMaxMinor } from './ranking';

describe('getAxisMaxMinor', () => {
  it.each([
    [98000, 0, 'USD', 100000],
    [100000, 0, 'USD', 100000],
    [7000, 21000, 'USD', 30000],
    [1, 0, 'USD', 200],
    [87000, 0, 'KRW', 90000],
  ])(
    'fits %i and %i %s within %i',
    (totalMinor, previousMinor, currency, expectedMinor) => {
      expect(getAxisMaxMinor([{ totalMinor, previousMinor }], currency)).toBe(
        expectedMinor,
      );
    },
  );
});
