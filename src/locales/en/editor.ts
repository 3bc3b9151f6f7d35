export const editor = {
  amount: 'Amount',
  addTag: 'Add tag',
  createTag: 'Create {{tag}}',
  removeTag: 'Remove {{tag}}',
  tooManyTags: 'Up to {{maxCount}} tags per entry',
  titles: {
    newEntry: 'New entry',
    entry: 'Edit entry',
    recurringRule: 'Edit recurring entry',
  },
  editAmount: 'Edit amount, {{amount}}',
  note: 'Note',
  notePlaceholder: 'Add a note',
  noteTooLong: 'Up to {{maxLength}} characters per note',
  tagPlaceholder: 'Type a tag, or tap one below',
  addNamedTag: 'Add {{tag}}',
  nextDate: 'Next date',
  nextOn: 'Next: {{date}}',
  draftRestored: 'Unsaved draft',
  discard: 'Discard',
  saved: 'Saved to {{book}} for {{date}}',
  overBudget: '{{name}} is now {{amount}} over budget',
  repeat: {
    title: 'Repeat',
    none: 'No repeat',
    onDay: 'on {{day}}',
    onDayOfMonth: 'on day {{day}}',
  },
  deleteEntry: {
    title: 'Delete this entry?',
    message:
      '“{{title}}”, {{amount}} on {{date}}, will be removed from {{book}}.',
  },
  deleteRule: {
    title: 'Delete this recurring entry?',
    message:
      '“{{title}}” will no longer be added to {{book}}. Past entries stay.',
  },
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
