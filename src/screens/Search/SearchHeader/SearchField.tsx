import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/IconButton/IconButton';
import { ChipField } from '../../../components/TagInput/ChipField';
import {
  countChips,
  EMPTY_FILTER,
  isEmptyFilter,
  type SearchFilter,
} from '../../../domain/searchFilter';
import { useAppDispatch } from '../../../store/hooks';
import { startSearch, submitSearch } from '../../../store/slices/searchSlice';
import { useScreenMetrics } from '../../../styles/layout';
import { FilterChips } from './FilterChips';
import { useStyles } from './styles';
import { useSearchInput } from './useSearchInput';

export function SearchField({
  filter,
}: {
  filter: SearchFilter;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const { inputKey, inputRef, changeText } = useSearchInput(filter);
  const { isNarrow, isLargeText } = useScreenMetrics();

  function getPlaceholder(): string {
    const chipCount = countChips(filter);
    if (chipCount === 0) {
      return t('search.placeholder');
    }
    const isInputShort = chipCount > 1 || isNarrow || isLargeText;
    return isInputShort ? t('search.addMore') : t('search.addTagOrText');
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
        style={styles.fieldScroll}>
        <ChipField
          key={inputKey}
          ref={inputRef}
          label={t('common.tabs.Search')}
          placeholder={getPlaceholder()}
          icon="magnify"
          iconColor="onSurface"
          chips={<FilterChips filter={filter} />}
          defaultValue={filter.text}
          enterKeyHint="search"
          onChangeText={changeText}
          onSubmitEditing={() => dispatch(submitSearch())}
          fieldStyle={styles.field}
        />
      </ScrollView>
      {!isEmptyFilter(filter) && (
        <IconButton
          icon="close-circle"
          label={t('search.clearSearch')}
          onPress={() => dispatch(startSearch(EMPTY_FILTER))}
        />
      )}
    </View>
  );
}
