import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '../../components/Banner/Banner';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportPlan } from '../../services/csv/types';
import type { ListedRow, ReportKind } from './RowListSheet';

interface RowReportsProps extends Pick<BannerProps, 'style'> {
  plan: ImportPlan;
  onOpen: (kind: ReportKind) => void;
}

const MAX_SUMMARY_REASON_COUNT = 3;

/** The banners that lead to the skipped rows and to the adjusted rows. */
export function RowReports(props: RowReportsProps): ReactElement {
  const { skippedRows, adjustedRows } = props.plan;
  return (
    <>
      {skippedRows.length > 0 && <RowReport {...props} kind="skipped" />}
      {adjustedRows.length > 0 && <RowReport {...props} kind="adjusted" />}
    </>
  );
}

function RowReport({
  kind,
  plan,
  onOpen,
  style,
}: RowReportsProps & { kind: ReportKind }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const rows: ListedRow[] = plan[`${kind}Rows`];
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
    <Banner
      tone={kind === 'skipped' ? 'warning' : 'info'}
      title={t(`csvImport.${kind}Count`, { count: lines.size })}
      message={summaries.join(', ')}
      onPress={() => onOpen(kind)}
      style={style}
    />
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
