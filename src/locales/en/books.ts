export const books = {
  title: 'Books',
  monthBalances: '{{month}} balances',
  longPressHint: 'Hold a book to edit or delete it',
  newBook: 'New book',
  editBook: 'Edit book',
  name: 'Name',
  namePlaceholder: 'Household, trip, side project…',
  nameErrors: {
    empty: 'Enter a name',
    tooLong: 'Up to {{maxLength}} characters',
  },
  color: 'Colour',
  colors: {
    mint: 'Mint',
    teal: 'Teal',
    blue: 'Blue',
    indigo: 'Indigo',
    violet: 'Violet',
    magenta: 'Magenta',
    pink: 'Pink',
    coral: 'Coral',
    orange: 'Orange',
    yellow: 'Yellow',
    lime: 'Lime',
    slate: 'Slate',
  },
  currency: 'Currency',
  currencyHint: 'You can change the currency until you add an entry.',
  currencyLocks: {
    entries: 'The currency is fixed because this book has entries.',
    budgets: 'The currency is fixed because this book has budgets.',
    recurringRules:
      'The currency is fixed because this book has recurring entries.',
  },
  picker: {
    search: 'Search by name or code',
    suggested: 'Suggested',
    all: 'All currencies',
    emptyTitle: 'No matching currency',
    emptyHint: 'Try its three-letter code, such as EUR.',
  },
  deletion: {
    title: 'Delete “{{name}}”?',
    lastBook: 'You need at least one book',
    unknownContents:
      'The book and its entries, budgets and recurring entries are removed.',
    noEntries: 'The book is removed. It has no entries.',
    entries_one: 'The book and its {{count, number}} entry are removed.',
    entries_other: 'The book and its {{count, number}} entries are removed.',
    budgets_one: '{{count, number}} budget goes with it.',
    budgets_other: '{{count, number}} budgets go with it.',
    recurringRules_one: '{{count, number}} recurring entry is deleted too.',
    recurringRules_other:
      '{{count, number}} recurring entries are deleted too.',
    snapshot:
      'A snapshot of all your books is saved first. Restoring it in Settings brings this one back.',
  },
};
