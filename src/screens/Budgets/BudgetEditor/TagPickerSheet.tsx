import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { TagInput } from '../../../components/TagInput/TagInput';
import type { Budget, Tag } from '../../../domain/types';

interface TagPickerSheetProps {
  tags: Tag[];
  /** Suggested only when they match typed text. */
  budgetedTagNames: Budget['tagName'][];
  /** Receives an existing tag's name or a new one. */
  onSelect: (tagName: string) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function TagPickerSheet({
  tags,
  budgetedTagNames,
  onSelect,
  onClose,
}: TagPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const suggestedTags = tags.filter(
    tag => text !== '' || !budgetedTagNames.includes(tag.name),
  );

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  function selectFirstTag([tagName]: string[]): void {
    if (tagName !== undefined) {
      onSelect(tagName);
      closeSheet();
    }
  }

  return (
    <BottomSheet
      isFullHeight
      hasBackButton
      title={t('budgets.editor.chooseTag')}
      onClose={closeSheet}>
      <TagInput
        isActive
        autoFocus
        tagNames={[]}
        onChangeTagNames={selectFirstTag}
        text={text}
        onChangeText={setText}
        existingTags={suggestedTags}
        placeholder={t('budgets.editor.tagPlaceholder')}
        onSubmit={closeSheet}
      />
    </BottomSheet>
  );
}
