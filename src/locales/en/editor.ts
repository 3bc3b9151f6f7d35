export const editor = {
  amount: 'Amount',
  addTag: 'Add tag',
  createTag: 'Create {{tag}}',
  removeTag: 'Remove {{tag}}',
  tooManyTags: 'Up to {{maxCount}} tags per entry',
  amountErrors: {
    notPositive: 'Enter an amount above zero',
    tooLarge: 'Up to {{maxAmount}}',
    divisionByZero: 'Cannot divide by zero',
  },
  keys: {
    plus: 'Plus',
    minus: 'Minus',
    multiply: 'Multiply',
    divide: 'Divide',
    decimalSeparator: 'Decimal separator',
    backspace: 'Backspace',
    clear: 'Clear amount',
  },
};
