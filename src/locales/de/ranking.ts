export const ranking = {
  chartTitle: 'Top-5-Hashtags',
  comparisonTitle: {
    month: 'Top 5 vs. Vormonat',
    year: 'Top 5 vs. Vorjahr',
  },
  same: 'Gleich',
  new: 'Neu',
  barDescription: '{{tag}}: {{amount}}',
  comparedBarDescription: '{{tag}}: {{amount}}, zuvor {{previousAmount}}',
  overlapFootnote:
    'Ein Eintrag zählt voll für jeden seiner Hashtags. Die Anteile können daher zusammen über 100\u00A0% liegen.',
  emptyTitle: {
    expense: 'Keine Ausgaben erfasst',
    income: 'Keine Einnahmen erfasst',
  },
  emptyPeriodHint: {
    expense:
      'Erfasse eine Ausgabe für {{period}}, dann siehst du hier deine Top-Hashtags.',
    income:
      'Erfasse eine Einnahme für {{period}}, dann siehst du hier deine Top-Hashtags.',
  },
  emptyBookHint: {
    expense: 'Erfasse eine Ausgabe, dann siehst du hier deine Top-Hashtags.',
    income: 'Erfasse eine Einnahme, dann siehst du hier deine Top-Hashtags.',
  },
};
