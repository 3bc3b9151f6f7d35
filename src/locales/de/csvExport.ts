export const csvExport = {
  book: 'Buch',
  dateRange: 'Zeitraum',
  fileHint: 'Für jede Tabellenkalkulation',
  export: 'Exportieren',
  exportCount_one: '{{count, number}} Eintrag exportieren',
  exportCount_other: '{{count, number}} Einträge exportieren',
  noEntries: 'Keine Einträge im Zeitraum',
  succeeded: 'CSV-Datei exportiert',
  failedTitle: 'Export fehlgeschlagen',
};
