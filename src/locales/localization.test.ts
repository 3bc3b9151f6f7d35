import fc from 'fast-check';
import { buildLocale } from '../../test/builders';
import { CURRENCIES } from '../domain/currencies';
import { selectLanguage } from './i18n';
import { createLocalization } from './localization';

const createFormatter = languageTag =>
  createLocalization(buildLocale(languageTag, 'USD')).formatter;
const formatter = createFormatter('en-US');

describe('amounts', () => {
  it.each([
    ['en-US', -1250, 'USD', '−$12.50'],
    ['en-US', 0, 'USD', '$0.00'],
    ['en-US', -0, 'USD', '$0.00'],
    ['en-US', 500000, 'KRW', '+₩500,000'],
    ['en-US', 1005, 'BHD', '+BHD\u00A01.005'],
    ['en-US', 1000, 'IQD', '+IQD\u00A01.000'],
    ['de-DE', -123450, 'EUR', '−1.234,50\u00A0€'],
    ['en-IN', 123456700, 'INR', '+₹12,34,567.00'],
    ['en-US', -(10 ** 15), 'USD', 'Too large to show'],
  ])(
    'in %s, formats %d %s as %s',
    (languageTag, amountMinor, currency, expectedText) => {
      expect(
        createFormatter(languageTag).formatSignedAmount(amountMinor, currency),
      ).toBe(expectedText);
    },
  );

  it('keeps every digit of every displayable amount', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 10 ** 15 - 1 }),
        fc.constantFrom(...CURRENCIES),
        (amountMinor, { code }) => {
          const digits = formatter
            .formatAmount(amountMinor, code)
            .replace(/\D/g, '');
          expect(Number(digits)).toBe(amountMinor);
        },
      ),
      { seed: 1, numRuns: 5000 },
    );
  });

  it.each([
    ['en-US', 9999, '9,999'],
    ['en-US', 12_345, '12K'],
    ['en-US', 999_900, '1M'],
    ['en-US', 1_250_001, '1.3M'],
    ['ko-KR', 15_000, '1.5만'],
  ])(
    'in %s, abbreviates %i as %s',
    (languageTag, amountMinor, expectedText) => {
      expect(
        createFormatter(languageTag).formatCompactAmount(amountMinor, 'KRW'),
      ).toBe(expectedText);
    },
  );

  it('gives no sign to a change that rounds to zero', () => {
    expect(formatter.formatSignedPercent(-0.004)).toBe('0%');
  });
});

describe('dates', () => {
  it.each([
    ['en-US', 'October 22, 2026'],
    ['de-DE', '22. Oktober 2026'],
    ['ko-KR', '2026년 10월 22일'],
  ])('in %s, formats a date as %s', (languageTag, expectedText) => {
    expect(
      createFormatter(languageTag).formatDate('2026-10-22', 'longDate'),
    ).toBe(expectedText);
  });

  it.each(['th-TH', 'fa-IR'])(
    'uses the Gregorian calendar in %s',
    languageTag => {
      expect(
        createFormatter(languageTag).formatMonth('2026-10', 'monthYear'),
      ).toBe('October 2026');
    },
  );

  it('formats a timestamp in the local time zone', () => {
    expect(formatter.formatTimestamp('2027-03-31T22:30:00Z', 'monthDay')).toBe(
      'Apr 1',
    );
  });

  it.each([
    ['en-US', 0],
    ['de-DE', 1],
    ['ar-EG', 6],
  ])('in %s, starts the week on day %i', (languageTag, expectedDay) => {
    expect(createFormatter(languageTag).firstDayOfWeek).toBe(expectedDay);
  });
});

it.each([
  [['fr-CH', 'de-CH', 'en-GB'], 'de'],
  [['ja-JP'], 'en'],
])('selectLanguage maps %j to %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
