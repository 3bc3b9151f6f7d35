import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ALL_TIME, isSameRange } from '../../domain/dates';
import type { DateRange, EntryType } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenNewEntry } from '../../hooks/useOpenNewEntry';
import { useToday } from '../../hooks/useToday';
import { formatRange } from '../../locales/formatRange';
import { getTint, type TintName } from '../../styles/tagColors';
import { useTheme } from '../../styles/theme';
import { useStyles } from './styles';

interface RankingEmptyStateProps {
  type: EntryType;
  range: DateRange;
}

const ILLUSTRATION_BARS: { tint: TintName; width: number }[] = [
  { tint: 'violet', width: 146 },
  { tint: 'green', width: 104 },
  { tint: 'pink', width: 60 },
];

function ChartIllustration(): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.illustration}>
      {ILLUSTRATION_BARS.map(({ tint, width }) => (
        <View key={tint} style={styles.illustrationRow}>
          <IconCircle icon="pound" tint={tint} />
          <View
            style={[
              styles.illustrationBar,
              { width, backgroundColor: getTint(theme, tint).background },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

export function RankingEmptyState({
  type,
  range,
}: RankingEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const openNewEntry = useOpenNewEntry();
  const containsToday = range.startDate <= today && today <= range.endDate;
  return (
    <EmptyState
      illustration={<ChartIllustration />}
      title={t(`ranking.emptyTitle.${type}`)}
      hint={
        isSameRange(range, ALL_TIME)
          ? t(`ranking.emptyBookHint.${type}`)
          : t(`ranking.emptyPeriodHint.${type}`, {
              period: formatRange(formatter, range, today),
            })
      }
      action={{
        label: t('common.addEntry'),
        icon: 'plus',
        onPress: () =>
          openNewEntry({ type, date: containsToday ? today : range.startDate }),
      }}
    />
  );
}
