import { isAmbiguousAmount, parseAmountCell, toMinorUnits } from './amountCell';

it.each([
  [' -110.7 €', 'negative', 11070, '€'],
  ['-1.234,56 €', 'negative', 123456, '€'],
  ['+ £1,100.00', 'positive', 110000, '£'],
  ['($85.00)', 'negative', 8500, '$'],
  ['$-49.25', 'negative', 4925, '$'],
  ['- $21.59', 'negative', 2159, '$'],
  ['12.50-', 'negative', 1250, ''],
  ['−3', 'negative', 300, ''],
  ["11'373.94", 'unsigned', 1137394, ''],
  ['7\u00A0000', 'unsigned', 700000, ''],
  ['1,00,000', 'unsigned', 10000000, ''],
  ['1,234,000원', 'unsigned', 123400000, '원'],
  ['Rs.50', 'unsigned', 5000, 'Rs.'],
  ['$.50', 'unsigned', 50, '$'],
  ['12,- €', 'unsigned', 1200, '€'],
  ['12.00 DR', 'negative', 1200, ''],
  ['12,00 H', 'positive', 1200, ''],
  ['50000 IDR', 'unsigned', 5000000, 'IDR'],
  ['１２．５', 'unsigned', 1250, ''],
  ['1.25E+01', 'unsigned', 1250, ''],
])('reads %j', (text, sign, amountMinor, currencyMark) => {
  const amount = parseAmountCell(text);

  expect(amount).toMatchObject({ sign, currencyMark });
  expect(isAmbiguousAmount(amount)).toBe(false);
  expect(toMinorUnits(amount.readings.point, 2).amountMinor).toBe(amountMinor);
});

it.each([
  '',
  'n/a',
  '#DIV/0!',
  'about 12',
  '12%',
  '1.2k',
  '10+5',
  '--5',
  '1.2.3',
  '12 50',
  '2026-10-22',
  '19.10.2018',
  '1.23457E+11',
])('rejects %j', text => {
  expect(parseAmountCell(text)).toBeNull();
});

it.each([
  ['1,750', true],
  ['1.750', true],
  ['0.750', false],
  ['4296.000', false],
])('reports whether %s is ambiguous', (text, isAmbiguous) => {
  expect(isAmbiguousAmount(parseAmountCell(text))).toBe(isAmbiguous);
});

it.each([
  ['19.99', 2, 1999, false],
  ['4296.00000000', 0, 4296, false],
  ['0.995', 2, 100, true],
  ['0.004', 2, 0, true],
  ['12.300000000000001', 2, 1230, true],
])(
  'converts %s at %d fraction digits',
  (text, digits, amountMinor, isRounded) => {
    const decimal = parseAmountCell(text).readings.point;

    expect(toMinorUnits(decimal, digits)).toEqual({ amountMinor, isRounded });
  },
);
