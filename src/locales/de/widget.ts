export const widget = {
  title: 'Widget',
  income: 'Einnahmen',
  expense: 'Ausgaben',
  amountsHidden: 'Beträge verborgen',
  smallPreview: 'Kleines Widget',
  mediumPreview: 'Mittleres Widget',
  addTitle: 'Widget hinzufügen',
  addHint:
    'Halte den Startbildschirm gedrückt, öffne die Widget-Liste und wähle Hashpenny.',
  currentBook: 'Aktuelles Buch',
  currentBookHint: 'Folgt dem geöffneten Buch',
  privacy: 'Privatsphäre',
  showAmounts: 'Beträge im Widget zeigen',
  showAmountsHint: 'Ohne Entsperren sichtbar',
};
