export const ranking = {
  chartTitle: 'Top 5 tags',
  comparisonTitle: {
    month: 'Top 5 vs last month',
    year: 'Top 5 vs last year',
  },
  same: 'Same',
  new: 'New',
  barDescription: '{{tag}}: {{amount}}',
  comparedBarDescription: '{{tag}}: {{amount}}, previously {{previousAmount}}',
  overlapFootnote:
    'An entry counts fully toward each of its tags, so percentages can add up to more than 100%.',
  emptyTitle: {
    expense: 'No spending recorded',
    income: 'No income recorded',
  },
  emptyPeriodHint: {
    expense:
      'Add an expense in {{period}} and your top tags will show up here.',
    income: 'Add income in {{period}} and your top tags will show up here.',
  },
  emptyBookHint: {
    expense: 'Add an expense and your top tags will show up here.',
    income: 'Add income and your top tags will show up here.',
  },
};
