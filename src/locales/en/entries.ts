export const entries = {
  recurring: 'Recurring',
  deleted: 'Deleted “{{title}}”',
  undo: 'Undo',
  deleteFailed: 'Could not delete the entry. Nothing was changed.',
  undoFailed: 'Could not bring the entry back.',
  undoRefused:
    'Could not bring the entry back. Its book was deleted or now uses another currency.',
};
