export const tagManager = {
  search: 'Hashtags durchsuchen',
  searchPlaceholder_one: '{{count, number}} Hashtag durchsuchen',
  searchPlaceholder_other: '{{count, number}} Hashtags durchsuchen',
  clearSearch: 'Suche leeren',
  sortButton: 'Sortierung: {{order}}',
  sortOrders: { usage: 'Häufigste', name: 'A–Z' },
  emptyTitle: 'Noch keine Hashtags',
  emptyHint:
    'Gib einem Eintrag einen Hashtag wie #kaffee, dann erscheint er hier.',
  noMatchTitle: 'Keine passenden Hashtags',
  noMatchHint: 'Prüfe die Schreibweise oder gib weniger Buchstaben ein.',
  loadError: 'Hashtags konnten nicht geladen werden',
  unused: 'Kein Eintrag hat {{tag}}.',
  snapshotNote:
    'Vorher wird ein Sicherungspunkt angelegt, den du wiederherstellen kannst.',
  rename: {
    button: '{{tag}} umbenennen',
    field: 'Name des Hashtags',
    notice: 'In {{tag}} umbenannt',
  },
  merge: {
    hint: '{{target}} gibt es schon. Du kannst {{source}} damit zusammenführen.',
    title: 'Mit {{target}} zusammenführen?',
    entries_one:
      '{{count, number}} Eintrag mit {{source}} wechselt zu {{target}} (dann {{totalUsage}}).',
    entries_other:
      'Alle {{count, number}} Einträge mit {{source}} wechseln zu {{target}} (dann {{totalUsage}}).',
    rules_one: '{{count, number}} Serie verwendet künftig {{target}}.',
    rules_other: '{{count, number}} Serien verwenden künftig {{target}}.',
    movedBudgets_one: '{{count, number}} Budget wechselt zu {{target}}.',
    movedBudgets_other: '{{count, number}} Budgets wechseln zu {{target}}.',
    sharedBudgets:
      'Hat ein Buch für beide Hashtags ein Budget, werden die Limits addiert.',
    removal: '{{source}} wird danach entfernt.',
    confirm: 'Zusammenführen',
    notice: 'Mit {{target}} zusammengeführt',
  },
  delete: {
    button: '{{tag}} löschen',
    title: '{{tag}} löschen?',
    entries_one:
      'Der Hashtag wird von {{count, number}} Eintrag entfernt. Der Eintrag selbst bleibt.',
    entries_other:
      'Der Hashtag wird von {{count, number}} Einträgen entfernt. Die Einträge selbst bleiben.',
    rules_one: '{{count, number}} Serie läuft ohne ihn weiter.',
    rules_other: '{{count, number}} Serien laufen ohne ihn weiter.',
    budgets_one: '{{count, number}} Budget für diesen Hashtag wird gelöscht.',
    budgets_other:
      '{{count, number}} Budgets für diesen Hashtag werden gelöscht.',
    notice: '{{tag}} gelöscht',
  },
};
