import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../components/Chip/Chip';
import { Icon } from '../../../components/Icon/Icon';
import { IconButton } from '../../../components/IconButton/IconButton';
import { rankTagSuggestions } from '../../../domain/tagSuggestions';
import type { Budget, MonthKey } from '../../../domain/types';
import { useMonthSpending } from '../../../hooks/useBudgets';
import { useTags } from '../../../hooks/useTags';
import { getTagTintName } from '../../../styles/tagColors';
import { size } from '../../../styles/tokens';
import { getBudgetTitle } from '../budgetDisplay';
import { styles } from './styles';
import { TagPickerSheet } from './TagPickerSheet';
import { NO_SELECTION } from './useBudgetForm';

interface TagSelectorProps {
  bookId: string;
  month: MonthKey;
  selectedTagName: Budget['tagName'];
  budgetedTagNames: Budget['tagName'][];
  onSelect: (tagName: Budget['tagName']) => void;
}

interface OptionChipProps {
  tagName: Budget['tagName'];
  isSelected: boolean;
  onPress: () => void;
}

const MAX_OPTION_COUNT = 10;

/** Offers the whole book, then tags by spending in `month`, then by usage. */
export function TagSelector({
  bookId,
  month,
  selectedTagName,
  budgetedTagNames,
  onSelect,
}: TagSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { data: spending = [] } = useMonthSpending(bookId, month);
  const { data: tags = [] } = useTags();
  // The stored or picked tag comes first. Pressing a chip reorders nothing.
  const [firstOption, setFirstOption] = useState(selectedTagName);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const candidates = new Set([
    firstOption,
    ...spending.map(row => row.tagName),
    ...rankTagSuggestions(tags, '').map(tag => tag.name),
  ]);
  const options = Array.from(candidates)
    .filter(name => name !== NO_SELECTION && !budgetedTagNames.includes(name))
    .slice(0, MAX_OPTION_COUNT);

  function pickTag(tagName: string): void {
    setFirstOption(tagName);
    onSelect(tagName);
  }

  return (
    <View style={styles.tagSelector}>
      <IconButton
        icon="magnify"
        label={t('budgets.editor.chooseTag')}
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      <ScrollView
        key={firstOption}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}>
        {options.map(tagName => (
          <OptionChip
            key={getBudgetTitle(t, tagName)}
            tagName={tagName}
            isSelected={tagName === selectedTagName}
            onPress={() => onSelect(tagName)}
          />
        ))}
      </ScrollView>
      {isPickerOpen && (
        <TagPickerSheet
          tags={tags}
          budgetedTagNames={budgetedTagNames}
          onSelect={pickTag}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

function OptionChip({
  tagName,
  isSelected,
  onPress,
}: OptionChipProps): ReactElement {
  const { t } = useTranslation();
  const label = getBudgetTitle(t, tagName);
  if (!isSelected) {
    return (
      <Chip label={label} tint={getTagTintName(tagName)} onPress={onPress} />
    );
  }
  return (
    <Chip
      label={label}
      accessibleName={t('budgets.editor.selectedOption', { title: label })}
      variant="primary"
      leading={<Icon name="check" size={size.iconSmall} color="onPrimary" />}
      onPress={onPress}
    />
  );
}
