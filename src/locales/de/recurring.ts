export const recurring = {
  title: 'Serien',
  upcoming: '{{book}} · Im {{month}} noch fällig',
  upcomingByType: '{{income}} Einnahmen · {{expense}} Ausgaben',
  nextInMonth: 'Fällig im {{month}}',
  nextOn: 'Fällig am {{date}}',
  paused: 'Pausiert',
  emptyTitle: 'Noch keine Serien',
  emptyHint:
    'Lege Miete, Gehalt oder ein Abo als Serie an. Der Eintrag landet dann pünktlich in „{{book}}“.',
  sheetTitle: 'Serie',
  editHint: 'Gilt für künftige Einträge',
  pause: 'Pausieren',
  pauseHint: 'Keine Einträge, bis du sie fortsetzt',
  resume: 'Fortsetzen',
  resumeHint: 'Weiter am {{date}}, ohne die Pause nachzuholen',
  frequencies: {
    daily: 'Täglich',
    weekly: 'Wöchentlich',
    biweekly: 'Alle 2 Wochen',
    monthly: 'Monatlich',
    yearly: 'Jährlich',
  },
};
