export const home = {
  switchBookHint: 'Opens your books',
  emptyTitle: 'No entries this month',
  emptyHint:
    'Type an amount and add any #tag.\nThere are no categories to set up.',
  changeCurrency: '{{currency}} · Change',
  changeCurrencyHint: 'Changes the currency of this book',
  unavailable: 'Not available',
  comparison: '{{change}} compared with the same days of the previous month',
};
