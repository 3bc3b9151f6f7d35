import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../../components/FieldError/FieldError';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { TabScrollView } from '../../components/TabScrollView/TabScrollView';
import {
  isEmptyFilter,
  isSearchTextTooLong,
  MAX_SEARCH_TEXT_LENGTH,
} from '../../domain/searchFilter';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAppSelector } from '../../store/hooks';
import { FilterRow } from './SearchHeader/FilterRow';
import { SearchField } from './SearchHeader/SearchField';
import { SearchResults } from './SearchResults/SearchResults';
import { SearchStart } from './SearchStart';
import { styles } from './styles';
import { TagSuggestionRow } from './TagSuggestionRow';

const TYPING_DEBOUNCE_MS = 120;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useAppSelector(state => state.search.filter);
  const debouncedText = useDebouncedValue(filter.text, TYPING_DEBOUNCE_MS);

  function renderContent(): ReactElement {
    if (isSearchTextTooLong(filter.text)) {
      return (
        <TabScrollView>
          <FieldError
            message={t('search.tooLong', { maxLength: MAX_SEARCH_TEXT_LENGTH })}
          />
        </TabScrollView>
      );
    }
    if (isEmptyFilter(filter)) {
      return <SearchStart />;
    }
    const hasText = filter.text !== '';
    return (
      <>
        {hasText && <TagSuggestionRow filter={filter} />}
        <SearchResults
          filter={filter}
          isTyping={hasText && filter.text !== debouncedText}
        />
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <GradientHeader style={styles.header}>
        <SearchField filter={filter} />
        <FilterRow />
      </GradientHeader>
      {renderContent()}
    </View>
  );
}
