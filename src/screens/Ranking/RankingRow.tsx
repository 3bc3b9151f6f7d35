import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { FittedText } from '../../components/FittedText/FittedText';
import { TagAvatar } from '../../components/TagAvatar/TagAvatar';
import { useFormatter } from '../../hooks/useFormatter';
import { getTagLabel } from '../../locales/tagLabel';
import { useScreenMetrics } from '../../styles/layout';
import { getTagTintName } from '../../styles/tagColors';
import { estimateTextWidth } from '../../styles/textWidth';
import { size, spacing, typography } from '../../styles/tokens';
import { AVATAR_DIAMETER, RANKING_ROW_INSET, useStyles } from './styles';

interface RankingRowProps {
  rank: number;
  tagName: string | null;
  entryCount: number;
  /** The fraction of the period's total, from 0 to 1. */
  share: number;
  amountText: string;
  /** The first row's amount, which selects one layout for every row. */
  widestAmountText: string;
  onPress: () => void;
}

const EMPHASIZED_RANK_COUNT = 3;
/** The width that a short tag name and the share badge need together. */
const MIN_LABELS_WIDTH = 140;

export function RankingRow({
  rank,
  tagName,
  entryCount,
  share,
  amountText,
  widestAmountText,
  onPress,
}: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatter();
  const { width, isLargeText } = useScreenMetrics();
  const label = getTagLabel(t, tagName);
  const countText = t('common.entryCount', { count: entryCount });
  const shareText = formatPercent(share, 1);
  const contentWidth =
    width - 2 * size.screenMargin - RANKING_ROW_INSET - spacing.lg;
  const amountWidth = estimateTextWidth(
    widestAmountText,
    typography.body.fontSize,
  );
  const isStacked =
    isLargeText || amountWidth + MIN_LABELS_WIDTH > contentWidth;

  return (
    <Pressable
      role="button"
      aria-label={[rank, label, amountText, shareText, countText].join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}>
      <AppText
        variant="labelStrong"
        color={rank <= EMPHASIZED_RANK_COUNT ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1}
        style={styles.rank}>
        {rank}
      </AppText>
      <TagAvatar tagName={tagName} diameter={AVATAR_DIAMETER} />
      <View style={[styles.rowContent, !isStacked && styles.inlineContent]}>
        <View style={isStacked ? styles.stackedLine : styles.fill}>
          <AppText numberOfLines={isLargeText ? 2 : 1} style={styles.tagLabel}>
            {label}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {countText}
          </AppText>
        </View>
        <View style={isStacked ? styles.stackedLine : styles.inlineContent}>
          <Badge label={shareText} tint={getTagTintName(tagName)} />
          <FittedText
            text={amountText}
            variant="bodyStrong"
            maxWidth={contentWidth}
          />
        </View>
      </View>
    </Pressable>
  );
}
