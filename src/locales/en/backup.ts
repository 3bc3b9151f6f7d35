export const backup = {
  errors: {
    snapshot: 'Could not save a snapshot first',
    tooLargeHint:
      'A backup holds up to {{limit}} MB before zipping. Nothing was changed.',
  },
};
