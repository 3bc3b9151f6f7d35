import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { FieldError } from '../../components/FieldError/FieldError';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { showNotice } from '../../components/Notice/showNotice';
import { TagAvatar } from '../../components/TagAvatar/TagAvatar';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import {
  formatTag,
  normalizeTagName,
  validateTagName,
} from '../../domain/tags';
import type { Tag } from '../../domain/types';
import { useRenameTag } from '../../hooks/useTagChanges';
import { getTagErrorMessage } from '../../locales/tagErrorMessage';
import { useScreenMetrics } from '../../styles/layout';
import { AVATAR_DIAMETER, useStyles } from './styles';
import { TagNameField } from './TagNameField';

interface TagRenameRowProps {
  tag: Tag;
  allTags: Tag[];
  text: string;
  onChangeText: (text: string) => void;
  /** Called instead of renaming when `text` names another tag. */
  onMerge: (targetTag: Tag) => void;
  onClose: () => void;
}

export function TagRenameRow({
  tag,
  allTags,
  text,
  onChangeText,
  onMerge,
  onClose,
}: TagRenameRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow, isLargeText } = useScreenMetrics();
  const renameTag = useRenameTag();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const newName = normalizeTagName(text);
  const nameError = validateTagName(newName);
  const visibleError = wasSubmitted ? nameError : null;
  const targetTag = allTags.find(
    ({ id, name }) => name === newName && id !== tag.id,
  );
  const hasAvatar = !isNarrow && !isLargeText;

  function finishRename(): void {
    // Replaces any Undo notice, whose entry still has the old name.
    showNotice({
      icon: 'check-circle-outline',
      message: t('tagManager.rename.notice', { tag: formatTag(newName) }),
    });
    onClose();
  }

  function submitName(): void {
    if (nameError) {
      setWasSubmitted(true);
    } else if (targetTag) {
      onMerge(targetTag);
    } else if (newName === tag.name) {
      onClose();
    } else {
      renameTag.mutate({ tag, newName }, { onSuccess: finishRename });
    }
  }

  return (
    <View style={styles.renameRow}>
      <View style={styles.renameControls}>
        {hasAvatar && (
          <View style={styles.renameAvatar}>
            <TagAvatar tagName={tag.name} diameter={AVATAR_DIAMETER} />
          </View>
        )}
        <TagNameField
          text={text}
          hasError={visibleError !== null}
          onChangeText={onChangeText}
          onSubmit={submitName}
        />
        <IconButton
          icon="close"
          label={t('common.cancel')}
          variant="secondary"
          onPress={onClose}
        />
        <IconButton
          icon="check"
          label={t('common.save')}
          variant="primary"
          onPress={submitName}
        />
      </View>
      <View style={hasAvatar && styles.renameMessages}>
        {visibleError && (
          <FieldError message={getTagErrorMessage(t, visibleError)} />
        )}
        {targetTag && (
          <View style={styles.mergeHint}>
            <Icon name="call-merge" size={16} color="accent" />
            <AppText variant="footnote" color="accent" style={styles.fill}>
              {t('tagManager.merge.hint', {
                source: formatTag(tag.name),
                target: formatTag(targetTag.name),
              })}
            </AppText>
          </View>
        )}
      </View>
      <WriteErrorBanner error={renameTag.error} style={styles.renameError} />
    </View>
  );
}
