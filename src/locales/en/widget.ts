export const widget = {
  title: 'Widget',
  income: 'Income',
  expense: 'Expense',
  amountsHidden: 'Amounts hidden',
  smallPreview: 'Small widget',
  mediumPreview: 'Medium widget',
  addTitle: 'Add a widget',
  addHint:
    'Touch and hold your home screen, open the widget list and choose Hashpenny.',
  currentBook: 'Current book',
  currentBookHint: 'Follows the book you have open',
  privacy: 'Privacy',
  showAmounts: 'Show amounts on widget',
  showAmountsHint: 'Visible without unlocking',
};
