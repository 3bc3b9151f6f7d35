import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { formatTag } from '../../domain/tags';
import type { Tag } from '../../domain/types';
import type { TagMerge } from '../../hooks/useTagChanges';
import { getTagTint } from '../../styles/tagColors';
import { useTheme } from '../../styles/theme';
import { useStyles } from './styles';

export function MergeIllustration({
  sourceTag,
  targetTag,
}: TagMerge): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.illustration}>
      <TagSummary tag={sourceTag} />
      <View style={styles.mergeTarget}>
        <View style={styles.arrow}>
          <Icon name="arrow-right" />
        </View>
        <TagSummary tag={targetTag} />
      </View>
    </View>
  );
}

function TagSummary({ tag }: { tag: Tag }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tint = getTagTint(useTheme(), tag.name);
  return (
    <View accessible style={styles.summary}>
      <View style={[styles.summaryPill, { backgroundColor: tint.background }]}>
        <AppText
          variant="labelStrong"
          numberOfLines={1}
          style={{ color: tint.text }}>
          {formatTag(tag.name)}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        style={styles.summaryCount}>
        {t('common.usageCount', { count: tag.usageCount })}
      </AppText>
    </View>
  );
}
