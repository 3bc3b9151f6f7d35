export const editor = {
  amount: 'Betrag',
  addTag: 'Hashtag',
  createTag: '{{tag}} erstellen',
  removeTag: '{{tag}} entfernen',
  tooManyTags: 'Höchstens {{maxCount}} Hashtags pro Eintrag',
  amountErrors: {
    notPositive: 'Gib einen Betrag über null ein',
    tooLarge: 'Höchstens {{maxAmount}}',
    divisionByZero: 'Teilen durch null geht nicht',
  },
  keys: {
    plus: 'Plus',
    minus: 'Minus',
    multiply: 'Mal',
    divide: 'Geteilt durch',
    decimalSeparator: 'Dezimaltrennzeichen',
    backspace: 'Rücktaste',
    clear: 'Betrag leeren',
  },
};
