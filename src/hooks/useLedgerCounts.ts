import type { UseQueryResult } from '@tanstack/react-query';
import { getLedgerCounts, type LedgerCounts } from '../database/ledgerCounts';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useLedgerCounts(): UseQueryResult<LedgerCounts> {
  return useDatabaseQuery(['ledgerCounts'], getLedgerCounts);
}
