import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Divider } from '../../components/Card/Card';
import { CardSlice } from '../../components/CardSlice/CardSlice';
import { Icon } from '../../components/Icon/Icon';
import { getSignedAmount } from '../../domain/money';
import type { RankingReport, TagTotal } from '../../domain/ranking';
import type { EntryType } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useTabBarLayout } from '../../styles/layout';
import { size } from '../../styles/tokens';
import { RankingChart } from './RankingChart/RankingChart';
import { RankingRow } from './RankingRow';
import { RANKING_ROW_INSET, useStyles } from './styles';

interface RankingListProps {
  report: RankingReport;
  currency: string;
  type: EntryType;
  onSelectTag: (tagName: string | null) => void;
}

export function RankingList({
  report,
  currency,
  type,
  onSelectTag,
}: RankingListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSignedAmount } = useFormatter();
  const { listBottomPadding } = useTabBarLayout();

  function formatTotal(totalMinor: number): string {
    return formatSignedAmount(getSignedAmount(type, totalMinor), currency);
  }

  function renderRow(tagTotal: TagTotal, index: number): ReactElement {
    const { tagName, totalMinor, entryCount } = tagTotal;
    const isLast = index === report.tagTotals.length - 1;
    return (
      <CardSlice isFirst={index === 0} isLast={isLast}>
        <RankingRow
          rank={index + 1}
          tagName={tagName}
          entryCount={entryCount}
          share={totalMinor / report.totalMinor}
          amountText={formatTotal(totalMinor)}
          widestAmountText={formatTotal(report.tagTotals[0].totalMinor)}
          onPress={() => onSelectTag(tagName)}
        />
        {!isLast && <Divider inset={RANKING_ROW_INSET} />}
      </CardSlice>
    );
  }

  return (
    <FlashList
      data={report.tagTotals}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyExtractor={tagTotal => tagTotal.tagName ?? t('common.untagged')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: listBottomPadding }}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <RankingChart report={report} currency={currency} type={type} />
          <View style={styles.footnote}>
            <Icon
              name="information-outline"
              size={size.iconSmall}
              color="onSurfaceVariant"
            />
            <AppText
              variant="footnote"
              color="onSurfaceVariant"
              style={styles.fill}>
              {t('ranking.overlapFootnote')}
            </AppText>
          </View>
        </View>
      }
    />
  );
}
