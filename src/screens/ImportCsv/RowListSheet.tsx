import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import type {
  AdjustedRow,
  ImportPlan,
  SkippedRow,
} from '../../services/csv/types';
import { useBottomPadding } from '../../styles/layout';
import { useStyles } from './styles';

export type ListedRow = SkippedRow | AdjustedRow;

export type ReportKind = 'skipped' | 'adjusted';

interface RowListSheetProps {
  kind: ReportKind;
  plan: ImportPlan;
  onClose: () => void;
}

export function RowListSheet({
  kind,
  plan,
  onClose,
}: RowListSheetProps): ReactElement {
  const { t } = useTranslation();
  const rows: ListedRow[] = plan[`${kind}Rows`];
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheet
      isFullHeight
      isScrollable={false}
      title={t(`csvImport.${kind}Rows`)}
      onClose={onClose}>
      <FlashList
        data={rows}
        keyExtractor={row => `${row.line} ${row.reason}`}
        renderItem={({ item }) => <RowListItem row={item} />}
        contentContainerStyle={{ paddingBottom }}
      />
    </BottomSheet>
  );
}

function RowListItem({ row }: { row: ListedRow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellTexts = row.cells.map(cell => cell.trim()).filter(Boolean);
  return (
    <View accessible style={styles.listedRow}>
      <View style={styles.horizontalRow}>
        <AppText style={styles.fill}>
          {t(`csvImport.reasons.${row.reason}`)}
        </AppText>
        <AppText variant="label" color="onSurfaceVariant">
          {t('csvImport.line', { line: row.line })}
        </AppText>
      </View>
      <AppText variant="footnote" color="onSurfaceVariant" numberOfLines={3}>
        {cellTexts.join(' · ')}
      </AppText>
    </View>
  );
}
