import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { TagChip } from '../../../components/TagChip/TagChip';
import type { RelatedTag } from '../../../domain/tagInsights';
import { formatTag } from '../../../domain/tags';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppDispatch } from '../../../store/hooks';
import { addSearchTag } from '../../../store/slices/searchSlice';
import { styles } from './styles';

/** A smaller share gets a decimal, so that it does not read as "0%". */
const MIN_WHOLE_PERCENT_SHARE = 0.01;

export function RelatedTags({
  relatedTags,
}: {
  relatedTags: RelatedTag[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const dispatch = useAppDispatch();

  function renderChip({ tagName, share }: RelatedTag): ReactElement {
    const fractionDigits = share < MIN_WHOLE_PERCENT_SHARE ? 1 : 0;
    const shareText = formatPercent(share, fractionDigits);
    return (
      <TagChip
        key={tagName}
        tagName={tagName}
        detail={shareText}
        accessibleName={`${formatTag(tagName)}, ${shareText}`}
        onPress={() => dispatch(addSearchTag(tagName))}
      />
    );
  }

  return (
    <View style={styles.related}>
      <AppText
        role="heading"
        variant="label"
        color="onSurfaceVariant"
        style={styles.relatedTitle}>
        {t('search.oftenWith')}
      </AppText>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.relatedChips}>
        {relatedTags.map(renderChip)}
      </ScrollView>
    </View>
  );
}
