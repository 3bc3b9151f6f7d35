export const home = {
  switchBookHint: 'Öffnet deine Bücher',
  emptyTitle: 'Keine Einträge in diesem Monat',
  emptyHint: 'Betrag eintippen, #Hashtag dazu.\nKategorien brauchst du nicht.',
  changeCurrency: '{{currency}} · Ändern',
  changeCurrencyHint: 'Ändert die Währung dieses Buchs',
  unavailable: 'Nicht verfügbar',
  comparison: '{{change}} gegenüber denselben Tagen des Vormonats',
};
