import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTag } from '../../domain/tags';
import { useScreenMetrics } from '../../styles/layout';
import { getTagTintName } from '../../styles/tagColors';
import { estimateTextWidth } from '../../styles/textWidth';
import { spacing, typography } from '../../styles/tokens';
import { Badge } from '../Badge/Badge';
import { BADGE_GAP, useStyles } from './styles';

interface TagBadgesProps {
  tagNames: string[];
  maxWidth: number;
}

/** `estimateTextWidth` is an upper bound; a badge can truncate if wider. */
const TYPICAL_WIDTH_RATIO = 0.88;

function estimateBadgesWidth(labels: string[], fontScale: number): number {
  const fontSize = typography.captionStrong.fontSize * fontScale;
  return (
    estimateTextWidth(labels.join(''), fontSize) * TYPICAL_WIDTH_RATIO +
    labels.length * 2 * spacing.sm +
    (labels.length - 1) * BADGE_GAP
  );
}

/** Returns at least 1: a first tag that does not fit is truncated. */
function countVisibleTags(
  tagNames: string[],
  maxWidth: number,
  fontScale: number,
): number {
  for (let count = tagNames.length; count > 1; count--) {
    const labels = tagNames.slice(0, count).map(formatTag);
    if (count < tagNames.length) {
      labels.push(`+${tagNames.length - count}`);
    }
    if (estimateBadgesWidth(labels, fontScale) <= maxWidth) {
      return count;
    }
  }
  return 1;
}

/** One line of tags, ending in a count of those that exceed `maxWidth`. */
export function TagBadges({
  tagNames,
  maxWidth,
}: TagBadgesProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useScreenMetrics();
  const visibleCount = countVisibleTags(tagNames, maxWidth, fontScale);
  const overflowCount = tagNames.length - visibleCount;
  // Index keys let a recycled row reuse its badges.
  return (
    <View style={styles.badges}>
      {tagNames.slice(0, visibleCount).map((tagName, index) => (
        <Badge
          key={index}
          label={formatTag(tagName)}
          tint={getTagTintName(tagName)}
        />
      ))}
      {overflowCount > 0 && (
        <View>
          <Badge label={`+${overflowCount}`} tint="neutral" />
        </View>
      )}
    </View>
  );
}
