export const csvExport = {
  book: 'Book',
  dateRange: 'Date range',
  fileHint: 'Opens in any spreadsheet',
  export: 'Export',
  exportCount_one: 'Export {{count, number}} entry',
  exportCount_other: 'Export {{count, number}} entries',
  noEntries: 'No entries in this range',
  succeeded: 'CSV file exported',
  failedTitle: 'Could not export the file',
};
