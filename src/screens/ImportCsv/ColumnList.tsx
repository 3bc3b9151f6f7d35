import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { ListRow, TEXT_ROW_INSET } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import {
  findMissingRole,
  listColumnIndexes,
} from '../../services/csv/columnRoles';
import type { ColumnRole, CsvColumn } from '../../services/csv/types';
import { ColumnRow } from './ColumnRow';
import type { ImportForm } from './useImportForm';

interface ColumnListProps {
  columns: CsvColumn[];
  form: ImportForm;
}

const MIN_HIDDEN_COLUMN_COUNT = 3;

function listHiddenIndexes(columnRoles: ColumnRole[]): number[] {
  const unusedIndexes = listColumnIndexes(columnRoles, 'ignore');
  const canHide =
    unusedIndexes.length >= MIN_HIDDEN_COLUMN_COUNT &&
    !findMissingRole(columnRoles);
  return canHide ? unusedIndexes : [];
}

export function ColumnList({ columns, form }: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const { columnRoles } = form.options;
  const [hiddenIndexes, setHiddenIndexes] = useState(() =>
    listHiddenIndexes(columnRoles),
  );
  return (
    <>
      <SectionHeader
        title={t('csvImport.columns')}
        trailing={
          <AppText variant="label" color="onSurfaceVariant">
            {t('csvImport.importAs')}
          </AppText>
        }
      />
      <Card dividerInset={TEXT_ROW_INSET}>
        {columns.map(
          ({ name, sampleValues }, index) =>
            !hiddenIndexes.includes(index) && (
              <ColumnRow
                key={index}
                name={
                  name || t('csvImport.unnamedColumn', { number: index + 1 })
                }
                sampleValue={sampleValues[0] ?? t('csvImport.emptyColumn')}
                role={columnRoles[index]}
                onChange={role => form.setColumnRole(index, role)}
              />
            ),
        )}
        {hiddenIndexes.length > 0 && (
          <ListRow
            title={t('csvImport.showUnusedColumns', {
              count: hiddenIndexes.length,
            })}
            titleColor="accent"
            trailing={<Icon name="chevron-down" color="accent" />}
            onPress={() => setHiddenIndexes([])}
          />
        )}
      </Card>
    </>
  );
}
