import type { UseQueryResult } from '@tanstack/react-query';
import type { RankingReport } from '../domain/ranking';
import { getRankingReport, type RankingQuery } from '../services/rankingReport';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export function useRankingReport(
  selection: Omit<RankingQuery, 'today'>,
): UseQueryResult<RankingReport> {
  const query = { ...selection, today: useToday() };
  return useDatabaseQuery(['rankingReport', query], database =>
    getRankingReport(database, query),
  );
}
