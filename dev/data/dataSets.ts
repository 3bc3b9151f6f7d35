import type { Database } from '../../src/database/database';
import type { LocalDate } from '../../src/domain/types';
import { generateLedger, insertLedger } from './generatedLedger';
import { buildLongestLedger } from './longestLedger';
import { buildLongestPlan, buildSamplePlan, insertPlan } from './plans';
import { buildSampleLedger } from './sampleLedger';

type InsertDataSet = (database: Database, today: LocalDate) => Promise<void>;

/** `/preview?<name>` opens the preview with that data set. */
export const DATA_SETS = {
  sample: async (database, today) => {
    const ledger = buildSampleLedger(today);
    await insertLedger(database, ledger);
    await insertPlan(database, buildSamplePlan(ledger, today));
  },
  longest: async (database, today) => {
    const ledger = buildLongestLedger(today);
    await insertLedger(database, ledger);
    await insertPlan(database, buildLongestPlan(ledger, today));
  },
  small: (database, today) =>
    insertLedger(database, generateLedger(1_000, today)),
  medium: (database, today) =>
    insertLedger(database, generateLedger(10_000, today)),
  large: (database, today) =>
    insertLedger(database, generateLedger(100_000, today)),
} satisfies Record<string, InsertDataSet>;

export type DataSetName = keyof typeof DATA_SETS;

export const BENCHMARK_DATA_SET_NAMES: DataSetName[] = [
  'small',
  'medium',
  'large',
];
