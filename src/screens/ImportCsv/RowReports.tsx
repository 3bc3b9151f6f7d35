import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '../../components/Banner/Banner';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportPlan } from '../../services/csv/types';
import { RowListSheet, type ListedRow } from './RowListSheet';

interface RowReportsProps extends Pick<BannerProps, 'style'> {
  plan: ImportPlan;
}

interface RowReportProps extends Pick<BannerProps, 'style'> {
  kind: 'skipped' | 'adjusted';
  rows: ListedRow[];
}

const MAX_SUMMARY_REASON_COUNT = 3;

/** The banners that lead to the skipped rows and to the adjusted rows. */
export function RowReports({ plan, style }: RowReportsProps): ReactElement {
  return (
    <>
      {plan.skippedRows.length > 0 && (
        <RowReport kind="skipped" rows={plan.skippedRows} style={style} />
      )}
      {plan.adjustedRows.length > 0 && (
        <RowReport kind="adjusted" rows={plan.adjustedRows} style={style} />
      )}
    </>
  );
}

function RowReport({ kind, rows, style }: RowReportProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const reasonCounts = useMemo(() => countReasons(rows), [rows]);
  const lines = useMemo(() => new Set(rows.map(row => row.line)), [rows]);
  const summaries = reasonCounts.map(
    ([reason, count]) =>
      `${t(`csvImport.reasons.${reason}`)}\u00A0(${formatNumber(count)})`,
  );
  if (summaries.length > MAX_SUMMARY_REASON_COUNT) {
    summaries.splice(MAX_SUMMARY_REASON_COUNT, Infinity, '…');
  }
  return (
    <>
      <Banner
        tone={kind === 'skipped' ? 'warning' : 'info'}
        title={t(`csvImport.${kind}Count`, { count: lines.size })}
        message={summaries.join(', ')}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <RowListSheet
          title={t(`csvImport.${kind}Rows`)}
          rows={rows}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Returns the most frequent reason first. */
function countReasons(rows: ListedRow[]): [ListedRow['reason'], number][] {
  const counts = new Map<ListedRow['reason'], number>();
  for (const { reason } of rows) {
    counts.set(reason, (counts.get(reason) ?? 0) + 1);
  }
  return Array.from(counts).sort((first, second) => second[1] - first[1]);
}
