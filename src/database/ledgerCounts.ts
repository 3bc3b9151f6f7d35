import type { SqlReader } from './database';

export interface LedgerCounts {
  bookCount: number;
  entryCount: number;
  tagCount: number;
  budgetCount: number;
  recurringRuleCount: number;
}

/** Counts the rows of all books together. */
export async function getLedgerCounts(
  reader: SqlReader,
): Promise<LedgerCounts> {
  const [counts] = await reader.selectRows<LedgerCounts>(
    `SELECT (SELECT count(*) FROM book) AS bookCount,
       (SELECT count(*) FROM entry) AS entryCount,
       (SELECT count(*) FROM tag) AS tagCount,
       (SELECT count(*) FROM budget) AS budgetCount,
       (SELECT count(*) FROM recurring_rule) AS recurringRuleCount`,
  );
  return counts;
}
