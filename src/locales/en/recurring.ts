export const recurring = {
  title: 'Recurring entries',
  upcoming: '{{book}} · Still to come in {{month}}',
  upcomingByType: '{{income}} in · {{expense}} out',
  nextInMonth: 'Next in {{month}}',
  nextOn: 'Next on {{date}}',
  paused: 'Paused',
  emptyTitle: 'Nothing repeats yet',
  emptyHint:
    'Set rent, a salary or a subscription to repeat, and it is added to {{book}} on its date.',
  sheetTitle: 'Recurring entry',
  editHint: 'Changes apply to future entries',
  pause: 'Pause',
  pauseHint: 'Adds no entries until you resume',
  resume: 'Resume',
  resumeHint: 'Continues on {{date}}, skipping the paused time',
  frequencies: {
    daily: 'Daily',
    weekly: 'Weekly',
    biweekly: 'Every 2 weeks',
    monthly: 'Monthly',
    yearly: 'Yearly',
  },
};
