export const recurring = {
  title: 'Serien',
  upcoming: 'Im {{month}} noch ausstehend',
  upcomingByType: '{{income}} Einnahmen · {{expense}} Ausgaben',
  nextInMonth: 'Fällig im {{month}}',
  nextOn: 'Fällig am {{date}}',
  paused: 'Pausiert',
  emptyTitle: 'Noch keine Serien',
  emptyHint:
    'Lass Miete, Gehalt oder ein Abo wiederholen. Der Eintrag landet dann pünktlich in „{{book}}“.',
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
