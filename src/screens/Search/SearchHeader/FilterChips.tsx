import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip/Chip';
import { TagChip } from '../../../components/TagChip/TagChip';
import type { SearchFilter } from '../../../domain/searchFilter';
import { useAppDispatch } from '../../../store/hooks';
import { updateSearch } from '../../../store/slices/searchSlice';
import { getExcludedTagLabel } from '../filterLabels';
import { TagActionSheet } from './TagActionSheet';

export function FilterChips({
  filter,
}: {
  filter: SearchFilter;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [pressedTagName, setPressedTagName] = useState<string | null>(null);
  return (
    <>
      {filter.isUntagged && (
        <Chip
          label={t('common.untagged')}
          accessibleName={t('editor.removeTag', { tag: t('common.untagged') })}
          tint="neutral"
          trailingIcon="close"
          onPress={() => dispatch(updateSearch({ isUntagged: false }))}
        />
      )}
      {filter.tagNames.map(name => (
        <TagChip
          key={name}
          tagName={name}
          trailingIcon="close"
          onPress={() => setPressedTagName(name)}
        />
      ))}
      {filter.excludedTagNames.map(name => (
        <Chip
          key={name}
          label={getExcludedTagLabel(t, name)}
          isOutlined
          trailingIcon="close"
          onPress={() => setPressedTagName(name)}
        />
      ))}
      {pressedTagName !== null && (
        <TagActionSheet
          filter={filter}
          tagName={pressedTagName}
          onClose={() => setPressedTagName(null)}
        />
      )}
    </>
  );
}
