import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonthKey, getYear, shiftMonth } from '../../domain/dates';
import type { PeriodUnit } from '../../domain/periods';
import type { MonthKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Chip } from '../Chip/Chip';
import { Stepper } from '../Stepper/Stepper';
import type { MonthSwitcherProps } from './MonthSwitcher';
import { OptionGrid } from './OptionGrid';
import { useStyles } from './styles';
import { YearPicker } from './YearPicker';

interface MonthPickerSheetProps extends MonthSwitcherProps {
  onClose: () => void;
}

export function MonthPickerSheet({
  month,
  onChangeMonth,
  unit = 'month',
  onChangeUnit,
  onClose,
}: MonthPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth } = useFormatter();
  const currentMonth = getMonthKey(useToday());
  const [year, setYear] = useState(getYear(month));
  const [isPickingYear, setIsPickingYear] = useState(false);

  function selectPeriod(newUnit: PeriodUnit, newMonth: MonthKey): void {
    onChangeUnit?.(newUnit);
    onChangeMonth(newMonth);
    onClose();
  }

  function selectYear(newYear: number): void {
    setYear(newYear);
    setIsPickingYear(false);
  }

  const monthOptions = Array.from({ length: 12 }, (_, index) => {
    const value = shiftMonth(`${year}-01`, index);
    return {
      value,
      label: formatMonth(value, 'shortMonth'),
      accessibleName: formatMonth(value, 'monthYear'),
    };
  });

  return (
    <BottomSheet
      title={t(onChangeUnit ? 'calendar.period' : 'calendar.month')}
      onClose={onClose}>
      {isPickingYear ? (
        <YearPicker
          year={year}
          currentYear={getYear(currentMonth)}
          onSelect={selectYear}
        />
      ) : (
        <>
          <Stepper
            title={String(year)}
            onPress={() => setIsPickingYear(true)}
            steps={{
              previousLabel: t('calendar.previousYear'),
              nextLabel: t('calendar.nextYear'),
              onStep: direction => setYear(year + direction),
            }}
          />
          <OptionGrid
            options={monthOptions}
            selectedValue={unit === 'month' ? month : null}
            currentValue={currentMonth}
            onSelect={value => selectPeriod('month', value)}
          />
        </>
      )}
      <View style={styles.shortcuts}>
        <Chip
          label={t('calendar.thisMonth')}
          onPress={() => selectPeriod('month', currentMonth)}
          style={styles.shortcut}
        />
        {onChangeUnit && (
          <>
            <Chip
              label={t('calendar.wholeYear')}
              variant={unit === 'year' ? 'primary' : 'secondary'}
              onPress={() =>
                selectPeriod(
                  'year',
                  shiftMonth(month, (year - getYear(month)) * 12),
                )
              }
              style={styles.shortcut}
            />
            <Chip
              label={t('calendar.allTime')}
              variant={unit === 'allTime' ? 'primary' : 'secondary'}
              onPress={() => selectPeriod('allTime', month)}
              style={styles.shortcut}
            />
          </>
        )}
      </View>
    </BottomSheet>
  );
}
