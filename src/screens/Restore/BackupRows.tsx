import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Card/Card';
import { ListRow, type ListRowProps } from '../../components/ListRow/ListRow';
import { BackupErrorBanner } from '../Backup/BackupErrorBanner';
import { RowSpinner } from '../Backup/RowSpinner';
import { styles } from './styles';
import type { LoadBackupMutation, StoredBackupSource } from './useLoadBackup';

interface BackupRowContent extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'leading'
> {
  source: StoredBackupSource;
}

interface BackupRowsProps {
  rows: BackupRowContent[];
  collapsedRowCount: number;
  expandLabel: string;
  dividerInset: number;
  loadBackup: LoadBackupMutation;
}

/** The rows of a card. Pressing one loads its backup for the preview. */
export function BackupRows({
  rows,
  collapsedRowCount,
  expandLabel,
  dividerInset,
  loadBackup,
}: BackupRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // The expand row would take as much space as a single hidden row.
  const isCollapsed = !isExpanded && rows.length > collapsedRowCount + 1;
  const visibleRows = isCollapsed ? rows.slice(0, collapsedRowCount) : rows;
  return (
    <>
      {visibleRows.map((row, index) => (
        <Fragment key={row.source.path}>
          {index > 0 && <Divider inset={dividerInset} />}
          <BackupRow {...row} loadBackup={loadBackup} />
        </Fragment>
      ))}
      {isCollapsed && (
        <>
          <Divider inset={dividerInset} />
          <ListRow
            title={expandLabel}
            titleColor="accent"
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </>
  );
}

function BackupRow({
  source,
  value,
  loadBackup,
  ...rowProps
}: BackupRowContent & Pick<BackupRowsProps, 'loadBackup'>): ReactElement {
  const { t } = useTranslation();
  const { input, isPending, progressLabel, error } = loadBackup;
  const isSelected = input?.kind === source.kind && input.path === source.path;
  const isLoading = isSelected && isPending;
  return (
    <>
      <ListRow
        {...rowProps}
        value={isLoading ? (progressLabel ?? value) : value}
        trailing={isLoading ? <RowSpinner /> : undefined}
        isDisabled={isPending}
        onPress={() => loadBackup.mutate(source)}
      />
      <BackupErrorBanner
        error={isSelected ? error : null}
        fallbackTitle={t('backup.errors.read')}
        style={styles.rowBanner}
      />
    </>
  );
}
