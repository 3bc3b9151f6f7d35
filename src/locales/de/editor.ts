export const editor = {
  amount: 'Betrag',
  addTag: 'Hashtag',
  createTag: '{{tag}} erstellen',
  removeTag: '{{tag}} entfernen',
  tooManyTags: 'Höchstens {{maxCount}} Hashtags pro Eintrag',
  titles: {
    newEntry: 'Neuer Eintrag',
    entry: 'Eintrag bearbeiten',
    recurringRule: 'Serie bearbeiten',
  },
  editAmount: 'Betrag bearbeiten, {{amount}}',
  note: 'Notiz',
  notePlaceholder: 'Notiz hinzufügen',
  noteTooLong: 'Höchstens {{maxLength}} Zeichen pro Notiz',
  tagPlaceholder: 'Hashtag eingeben oder wählen',
  addNamedTag: '{{tag}} hinzufügen',
  nextDate: 'Nächster Termin',
  nextOn: 'Fällig: {{date}}',
  draftRestored: 'Dein Entwurf',
  discard: 'Verwerfen',
  saved: 'Für den {{date}} in „{{book}}“ gespeichert',
  overBudget: '{{name}} liegt jetzt {{amount}} über dem Budget',
  repeat: {
    title: 'Wiederholen',
    none: 'Einmalig',
    onDay: 'am {{day}}',
    onDayOfMonth: 'am {{day}}.',
  },
  deleteEntry: {
    title: 'Diesen Eintrag löschen?',
    message:
      '„{{title}}“, {{amount}} am {{date}}, wird aus „{{book}}“ entfernt.',
  },
  deleteRule: {
    title: 'Diese Serie löschen?',
    message:
      '„{{title}}“ wird nicht mehr in „{{book}}“ eingetragen. Bisherige Einträge bleiben erhalten.',
  },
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
