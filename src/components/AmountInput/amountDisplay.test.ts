import { createNumberFormatter } from '../../locales/numberFormatter';
import { formatCalculation, getMaskedAmount } from './amountDisplay';

const createFormatter = languageTag =>
  createNumberFormatter(languageTag, 'en', '');

it.each([
  ['en-US', 'USD', '', '$0'],
  ['en-US', 'USD', '0.', '$0.'],
  ['en-US', 'USD', '0.5', '−$0.5'],
  ['en-US', 'USD', '37÷2+6', '−$24.50'],
  ['en-US', 'KRW', '999999999999', '−₩999,999,999,999'],
  ['en-US', 'BHD', '1.005', '−BHD\u00A01.005'],
  ['de-DE', 'EUR', '1234.', '−1.234,\u00A0€'],
  ['de-DE', 'EUR', '1234.50', '−1.234,50\u00A0€'],
  ['en-IN', 'INR', '1234567', '−₹12,34,567'],
])(
  'in %s shows the %s expense "%s" as %s',
  (languageTag, currency, text, expectedText) => {
    const formatter = createFormatter(languageTag);

    expect(getMaskedAmount(formatter, { text }, currency, 'expense').text).toBe(
      expectedText,
    );
  },
);

it.each([
  ['37.5', null],
  ['37.5÷', '37,5 ÷'],
  ['37.5÷2', '37,5 ÷ 2 ='],
])('shows the calculation "%s" as %j', (text, expectedText) => {
  expect(formatCalculation(createFormatter('de-DE'), { text })).toBe(
    expectedText,
  );
});
