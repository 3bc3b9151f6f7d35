import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonthKey, shiftDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { useScreenMetrics } from '../../styles/layout';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Chip } from '../Chip/Chip';
import { DayCell } from '../MonthGrid/DayCell';
import { MonthGrid } from '../MonthGrid/MonthGrid';
import { MonthSwitcher } from '../MonthSwitcher/MonthSwitcher';
import { styles } from './styles';

interface DatePickerSheetProps {
  title: string;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  selectedDate,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScreenMetrics();
  const today = useToday();
  const [month, setMonth] = useState(getMonthKey(selectedDate));

  function selectDate(date: LocalDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={[styles.controls, !isNarrow && styles.inlineControls]}>
        <View style={styles.shortcuts}>
          <Chip
            label={t('calendar.today')}
            onPress={() => selectDate(today)}
            style={styles.shortcut}
          />
          <Chip
            label={t('calendar.yesterday')}
            onPress={() => selectDate(shiftDate(today, -1))}
            style={styles.shortcut}
          />
        </View>
        <MonthSwitcher month={month} onChangeMonth={setMonth} />
      </View>
      <View style={[styles.grid, isNarrow && styles.fullWidthGrid]}>
        <MonthGrid
          month={month}
          renderDay={date => (
            <DayCell
              date={date}
              isSelected={date === selectedDate}
              isToday={date === today}
              onSelect={selectDate}
            />
          )}
        />
      </View>
    </BottomSheet>
  );
}
