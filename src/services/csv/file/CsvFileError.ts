import { MAX_COLUMN_COUNT, MAX_FILE_MEBIBYTES, MAX_ROW_COUNT } from '../limits';

const MESSAGES = {
  tooLarge: `File size must be at most ${MAX_FILE_MEBIBYTES} MiB`,
  tooManyRows: `Row count must be at most ${MAX_ROW_COUNT}`,
  tooManyColumns: `Column count must be at most ${MAX_COLUMN_COUNT}`,
  notText: 'File starts with a zip, OLE or PDF signature',
  undecodable: 'File has bytes that are invalid in the selected encoding',
  malformedQuotes: 'File has too many rows with malformed quotes',
  noRows: 'File has no data rows with at least two columns',
};

/** A fault that makes the whole file unreadable. */
export class CsvFileError extends Error {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
    this.name = 'CsvFileError';
  }
}
