import { TEST_TODAY } from '../../test/builders';
import { createDateFormatter } from './dateFormatter';
import { formatRange } from './formatRange';

describe('formatRange', () => {
  it.each([
    ['2026-09-01', '2026-09-30', 'September 2026'],
    ['2025-01-01', '2025-12-31', '2025'],
    ['2026-09-01', '2026-09-22', 'Sep 1 – Sep 22'],
    ['2026-09-01', '2026-09-01', 'Sep 1'],
    ['2025-12-28', '2026-01-03', 'Dec 28, 2025 – Jan 3, 2026'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
    const formatter = createDateFormatter('en', 'US');

    expect(formatRange(formatter, { startDate, endDate }, TEST_TODAY)).toBe(
      expectedText,
    );
  });
});
