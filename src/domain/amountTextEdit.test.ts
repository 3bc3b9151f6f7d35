import { getKeysForTextEdit } from './amountTextEdit';

it.each([
  ['$12', '$125', ['5']],
  ['12 €', '12 €,', ['.']],
  ['$12', '$1*2', ['×']],
  ['$12', '$12a', []],
  ['$12', '$1', ['backspace']],
])(
  'reads the change from "%s" to "%s" as %j',
  (oldText, newText, expectedKeys) => {
    expect(getKeysForTextEdit(oldText, newText, '.')).toEqual(expectedKeys);
  },
);

it.each([
  ['14,99', ',', '14.99'],
  ['14.99', ',', '14.99'],
  ['1.234', ',', '1234'],
  ['0.125', ',', '0.125'],
  ['1.234,50 €', ',', '1234.50'],
  ['1 234,50', ',', '1234.50'],
  ['$1,234,567', '.', '1234567'],
  ['1,234.567', '.', '1234.567'],
  ['1.005', '.', '1.005'],
  ['Rs. 12,34,567', '.', '1234567'],
  ['１２００円', '.', '1200'],
  ['0.10 + 0.20', '.', '0.10+0.20'],
])(
  'reads the pasted "%s" with separator "%s" as %s',
  (text, decimalSeparator, expectedText) => {
    expect(getKeysForTextEdit('$7', `$7${text}`, decimalSeparator)).toEqual([
      'clear',
      ...expectedText,
    ]);
  },
);
