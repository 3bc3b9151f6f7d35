export const tagManager = {
  search: 'Search tags',
  searchPlaceholder_one: 'Search {{count, number}} tag',
  searchPlaceholder_other: 'Search {{count, number}} tags',
  clearSearch: 'Clear search',
  sortButton: 'Sort order: {{order}}',
  sortOrders: { usage: 'Most used', name: 'A–Z' },
  emptyTitle: 'No tags yet',
  emptyHint: 'Add a tag such as #coffee to an entry and it appears here.',
  noMatchTitle: 'No matching tags',
  noMatchHint: 'Check the spelling, or try fewer letters.',
  loadError: 'Could not load tags',
  unused: 'No entry is tagged {{tag}}.',
  snapshotNote: 'A snapshot is saved first, so you can go back in Restore.',
  rename: {
    button: 'Rename {{tag}}',
    field: 'Tag name',
    notice: 'Renamed to {{tag}}',
  },
  merge: {
    hint: '{{target}} exists. You can merge {{source}} into it.',
    title: 'Merge into {{target}}?',
    entries_one:
      '{{count, number}} entry tagged {{source}} moves to {{target}}, for {{totalUsage}} in total.',
    entries_other:
      'All {{count, number}} entries tagged {{source}} move to {{target}}, for {{totalUsage}} in total.',
    rules_one: '{{count, number}} recurring entry will use {{target}}.',
    rules_other: '{{count, number}} recurring entries will use {{target}}.',
    movedBudgets_one: '{{count, number}} budget moves to {{target}}.',
    movedBudgets_other: '{{count, number}} budgets move to {{target}}.',
    sharedBudgets:
      'Where a book has a budget for both tags, the two limits are added together.',
    removal: '{{source}} is then removed.',
    confirm: 'Merge',
    notice: 'Merged into {{target}}',
  },
  delete: {
    button: 'Delete {{tag}}',
    title: 'Delete {{tag}}?',
    entries_one:
      'The tag is removed from {{count, number}} entry. The entry itself stays.',
    entries_other:
      'The tag is removed from {{count, number}} entries. The entries themselves stay.',
    rules_one: '{{count, number}} recurring entry continues without it.',
    rules_other: '{{count, number}} recurring entries continue without it.',
    budgets_one: '{{count, number}} budget for this tag is deleted.',
    budgets_other: '{{count, number}} budgets for this tag are deleted.',
    notice: 'Deleted {{tag}}',
  },
};
