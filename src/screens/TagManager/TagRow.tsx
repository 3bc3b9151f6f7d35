import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { TagAvatar } from '../../components/TagAvatar/TagAvatar';
import { formatTag } from '../../domain/tags';
import type { Tag } from '../../domain/types';
import { AVATAR_DIAMETER, useStyles } from './styles';

interface TagRowProps {
  tag: Tag;
  onRename: (tag: Tag) => void;
  onDelete: (tag: Tag) => void;
}

export const TagRow = memo(function TagRowContent({
  tag,
  onRename,
  onDelete,
}: TagRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = formatTag(tag.name);
  return (
    <View style={styles.row}>
      <TagAvatar tagName={tag.name} diameter={AVATAR_DIAMETER} />
      <View accessible style={styles.texts}>
        <AppText>{label}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('common.usageCount', { count: tag.usageCount })}
        </AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('tagManager.rename.button', { tag: label })}
        onPress={() => onRename(tag)}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('tagManager.delete.button', { tag: label })}
        onPress={() => onDelete(tag)}
      />
    </View>
  );
});
