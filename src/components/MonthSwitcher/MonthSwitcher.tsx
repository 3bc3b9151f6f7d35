import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear, shiftMonth } from '../../domain/dates';
import type { PeriodUnit } from '../../domain/periods';
import type { MonthKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { Stepper, type StepperProps } from '../Stepper/Stepper';
import { MonthPickerSheet } from './MonthPickerSheet';

export interface MonthSwitcherProps {
  month: MonthKey;
  onChangeMonth: (month: MonthKey) => void;
  unit?: PeriodUnit;
  /** When given, the sheet also offers "Whole year" and "All time". */
  onChangeUnit?: (unit: PeriodUnit) => void;
}

export function MonthSwitcher(props: MonthSwitcherProps): ReactElement {
  const { month, onChangeMonth, unit = 'month' } = props;
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const year = String(getYear(month));

  const stepperPropsByUnit: Record<
    PeriodUnit,
    Omit<StepperProps, 'onPress'>
  > = {
    month: {
      title: formatMonth(month, 'shortMonth'),
      subtitle: year,
      accessibleName: formatMonth(month, 'monthYear'),
      steps: {
        previousLabel: t('calendar.previousMonth'),
        nextLabel: t('calendar.nextMonth'),
        onStep: direction => onChangeMonth(shiftMonth(month, direction)),
      },
    },
    year: {
      title: year,
      steps: {
        previousLabel: t('calendar.previousYear'),
        nextLabel: t('calendar.nextYear'),
        onStep: direction => onChangeMonth(shiftMonth(month, direction * 12)),
      },
    },
    allTime: { title: t('calendar.allTime') },
  };

  return (
    <>
      <Stepper
        {...stepperPropsByUnit[unit]}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthPickerSheet {...props} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
