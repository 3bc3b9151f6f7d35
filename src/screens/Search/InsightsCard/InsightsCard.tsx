import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import type { TagInsights } from '../../../domain/tagInsights';
import { useScreenMetrics } from '../../../styles/layout';
import { getTagTint } from '../../../styles/tagColors';
import { useTheme } from '../../../styles/theme';
import { size, spacing } from '../../../styles/tokens';
import { RelatedTags } from './RelatedTags';
import { styles } from './styles';
import { TrendChart } from './TrendChart';
import { TrendTotals } from './TrendTotals';

interface InsightsCardProps {
  insights: TagInsights;
  currency: string;
}

export function InsightsCard({
  insights: { tagName, trend, relatedTags },
  currency,
}: InsightsCardProps): ReactElement {
  const tint = getTagTint(useTheme(), tagName);
  const width = useScreenMetrics().width - 2 * (size.screenMargin + spacing.lg);
  const trendProps = { trend, currency, tint, width };
  return (
    <Card dividerInset={0}>
      <View style={styles.trend}>
        <TrendTotals {...trendProps} />
        <TrendChart {...trendProps} />
      </View>
      {relatedTags.length > 0 && <RelatedTags relatedTags={relatedTags} />}
    </Card>
  );
}
