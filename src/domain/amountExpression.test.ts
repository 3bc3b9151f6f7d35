import fc from 'fast-check';
import {
  applyAmountKey,
  createAmountExpression,
  EMPTY_EXPRESSION,
  evaluateAmount,
} from './amountExpression';
import { isValidAmount, MAX_AMOUNT_MINOR, toDecimalString } from './money';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 1000 };
const currencyArbitrary = fc.constantFrom('KRW', 'USD', 'BHD');
const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });

function pressKeys(
  keys,
  currency = 'USD',
  initialExpression = EMPTY_EXPRESSION,
) {
  return Array.from(keys).reduce(
    (expression, key) => applyAmountKey(expression, key, currency),
    initialExpression,
  );
}

function evaluateKeys(keys, currency = 'USD') {
  return evaluateAmount(pressKeys(keys, currency), currency);
}

describe('applyAmountKey', () => {
  it.each([
    ['drops leading zeros', '007', '7'],
    ['puts a zero before a leading separator', '.5', '0.5'],
    ['ignores a second separator', '1.2.3', '1.23'],
    ['ignores digits beyond the minor unit', '1.239', '1.23'],
    ['accepts a precise factor', '2×1.0825', '2×1.0825'],
    ['ignores a leading operator', '−5', '5'],
    ['replaces a trailing operator', '5+×2', '5×2'],
    ['drops a separator before an operator', '5.+2', '5+2'],
    ['stops at the largest amount', '99999999999.99', '9999999999.99'],
    ['types two zeros with one key', ['5', '00'], '500'],
    ['removes the last character', ['1', '+', 'backspace'], '1'],
    ['clears the expression', ['1', '+', '2', 'clear'], ''],
  ])('%s', (_title, keys, expectedText) => {
    expect(pressKeys(keys).text).toBe(expectedText);
  });

  it.each([
    ['a digit replaces', '80', '80'],
    ['an operator continues', '+5', '62.75+5'],
    ['Backspace edits', ['backspace', '9'], '62.79'],
  ])('%s a stored amount', (_title, keys, expectedText) => {
    const storedExpression = createAmountExpression(6275, 'USD');

    expect(pressKeys(keys, 'USD', storedExpression).text).toBe(expectedText);
  });
});

describe('evaluateAmount', () => {
  it.each([
    ['500000', 'KRW', 500000],
    ['1.005', 'BHD', 1005],
    ['1.05', 'USD', 105],
    ['19.99', 'USD', 1999],
    ['0.10+0.20', 'USD', 30],
    ['30000000', 'USD', 3_000_000_000],
    ['2+3×4', 'USD', 1400],
    ['37÷2+6', 'USD', 2450],
    ['10−2−3', 'USD', 500],
    ['1−0.25×2', 'USD', 50],
    ['100÷5÷2', 'USD', 1000],
    ['10÷3×3', 'USD', 1000],
    ['0.05÷2', 'USD', 3],
    ['1000÷3', 'JPY', 333],
    ['12×', 'USD', 1200],
  ])('evaluates %s %s to %d minor units', (keys, currency, amountMinor) => {
    expect(evaluateKeys(keys, currency)).toEqual({ amountMinor, error: null });
  });

  it.each([
    ['', 'notPositive'],
    ['5−8', 'notPositive'],
    ['0.01÷3', 'notPositive'],
    ['5÷0', 'divisionByZero'],
    ['1+5÷0÷2×0', 'divisionByZero'],
    ['9999999999.99+0.01', 'tooLarge'],
  ])('rejects "%s" as %s', (keys, error) => {
    expect(evaluateKeys(keys)).toEqual({ amountMinor: 0, error });
  });
});

describe('properties', () => {
  it('reads every typed amount exactly', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        currencyArbitrary,
        (amountMinor, currency) => {
          const keys = toDecimalString(amountMinor, currency);

          expect(evaluateKeys(keys, currency).amountMinor).toBe(amountMinor);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('sums prices times quantities as integer arithmetic does', () => {
    const itemArbitrary = fc.tuple(
      fc.integer({ min: 1, max: 1e8 }),
      fc.integer({ min: 1, max: 99 }),
    );
    const itemsArbitrary = fc.array(itemArbitrary, {
      minLength: 1,
      maxLength: 10,
    });
    fc.assert(
      fc.property(itemsArbitrary, currencyArbitrary, (items, currency) => {
        const keys = items
          .map(
            ([price, count]) => `${toDecimalString(price, currency)}×${count}`,
          )
          .join('+');
        const expectedTotal = items.reduce(
          (sum, [price, count]) => sum + price * count,
          0,
        );

        expect(evaluateKeys(keys, currency).amountMinor).toBe(expectedTotal);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('loses nothing in a division that a multiplication reverses', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        fc.integer({ min: 1, max: 9999 }),
        (amountMinor, divisor) => {
          const keys = `${toDecimalString(amountMinor, 'USD')}÷${divisor}×${divisor}`;

          expect(evaluateKeys(keys).amountMinor).toBe(amountMinor);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('gives a valid amount or an error for any sequence of keys', () => {
    const keyArbitrary = fc.constantFrom(
      ...'0123456789.+−×÷',
      '00',
      'backspace',
    );
    const keysArbitrary = fc.array(keyArbitrary, {
      maxLength: 300,
      size: 'max',
    });
    fc.assert(
      fc.property(keysArbitrary, currencyArbitrary, (keys, currency) => {
        const { amountMinor, error } = evaluateKeys(keys, currency);

        expect(isValidAmount(amountMinor)).toBe(error === null);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
