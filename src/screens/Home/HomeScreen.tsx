import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsingHeader } from '../../components/CollapsingHeader/CollapsingHeader';
import { MonthSwitcher } from '../../components/MonthSwitcher/MonthSwitcher';
import { Transition } from '../../components/Transition/Transition';
import { shiftMonth } from '../../domain/dates';
import { useCurrentBook } from '../../hooks/useBooks';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { BookButton } from './BookButton';
import { MonthEntryList } from './MonthEntryList';
import { MonthPreloader } from './MonthPreloader';
import { MonthSummary } from './MonthSummary';
import { useStyles } from './styles';

const SUMMARY_HEIGHT = 174;

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const book = useCurrentBook();
  const [month, selectMonth] = useSelectedMonth();
  return (
    <CollapsingHeader
      hasWatermark
      titleRow={
        <View style={styles.titleRow}>
          <BookButton bookName={book.name} />
          <MonthSwitcher month={month} onChangeMonth={selectMonth} />
        </View>
      }
      content={<MonthSummary book={book} month={month} />}
      estimatedContentHeight={SUMMARY_HEIGHT}>
      {scrollProps => (
        <Transition kind="monthTransition" value={month} style={styles.fill}>
          <MonthEntryList book={book} month={month} {...scrollProps} />
          <MonthPreloader bookId={book.id} month={shiftMonth(month, -1)} />
        </Transition>
      )}
    </CollapsingHeader>
  );
}
