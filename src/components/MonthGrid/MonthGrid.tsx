import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getMonthWeeks } from '../../domain/monthWeeks';
import type { LocalDate, MonthKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface MonthGridProps {
  month: MonthKey;
  /** Returns the `DayCell` of `date`. */
  renderDay: (date: LocalDate) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const { firstDayOfWeek, formatDate } = useFormatter();
  const weeks = getMonthWeeks(month, firstDayOfWeek);
  // The second row of a month grid is always complete.
  const weekdayDates = weeks[1].filter(date => date !== null);
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weekdayDates.map(date => (
          <AppText
            key={date}
            variant="caption"
            color="onSurfaceVariant"
            allowFontScaling={false}
            style={styles.weekday}>
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date !== null && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
