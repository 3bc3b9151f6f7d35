import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { ScalePressable } from '../../../components/ScalePressable/ScalePressable';
import { SwitchIndicator } from '../../../components/SwitchIndicator/SwitchIndicator';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateSearch } from '../../../store/slices/searchSlice';
import { useScreenMetrics } from '../../../styles/layout';
import { RangeFilter } from './RangeFilter';
import { useStyles } from './styles';
import { TypeFilter } from './TypeFilter';

/** Memoized, so that typing in the search field does not re-render it. */
export const FilterRow = memo(function FilterControls(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useScreenMetrics();
  const dispatch = useAppDispatch();
  const isAllBooks = useAppSelector(state => state.search.filter.isAllBooks);
  return (
    <View style={[styles.filterRow, isNarrow && styles.narrowGap]}>
      <RangeFilter />
      <TypeFilter />
      <ScalePressable
        role="switch"
        aria-checked={isAllBooks}
        onPress={() => dispatch(updateSearch({ isAllBooks: !isAllBooks }))}
        style={[styles.booksSwitch, isNarrow && styles.narrowGap]}>
        <AppText
          variant={isNarrow ? 'captionStrong' : 'labelStrong'}
          color="textOnHeader">
          {t('common.allBooks')}
        </AppText>
        <SwitchIndicator isOn={isAllBooks} />
      </ScalePressable>
    </View>
  );
});
