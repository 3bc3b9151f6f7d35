import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { ENTRY_ROW_INSET, EntryRow } from '../../components/EntryRow/EntryRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { getBookKey } from '../../services/csv/csvFormat';
import type { ImportPlan } from '../../services/csv/types';
import { TargetBookChip } from './TargetBookChip';
import { TargetTotals } from './TargetTotals';
import type { ImportForm } from './useImportForm';

interface PlanPreviewProps {
  plan: ImportPlan;
  form: ImportForm;
}

const PREVIEW_ENTRY_COUNT = 3;

export function PlanPreview({ plan, form }: PlanPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { targets, entryCount } = plan;
  const entries = targets
    .flatMap(target => target.entries.slice(0, PREVIEW_ENTRY_COUNT))
    .slice(0, PREVIEW_ENTRY_COUNT);
  return (
    <>
      {entryCount > 0 && (
        <>
          <SectionHeader
            title={t('csvImport.preview')}
            trailing={
              <AppText variant="label" color="onSurfaceVariant">
                {t('csvImport.readyCount', { entryCount })}
              </AppText>
            }
          />
          <Card dividerInset={ENTRY_ROW_INSET}>
            {entries.map(entry => (
              <EntryRow
                key={entry.row.line}
                entry={entry}
                currency={entry.currency}
                caption={formatDate(entry.date, 'monthDayYear')}
              />
            ))}
          </Card>
        </>
      )}
      {targets.map(target => (
        <TargetTotals
          key={getBookKey(target.book.currency, target.bookName)}
          target={target}
          bookChip={
            targets.length > 1 && <TargetBookChip target={target} form={form} />
          }
        />
      ))}
    </>
  );
}
