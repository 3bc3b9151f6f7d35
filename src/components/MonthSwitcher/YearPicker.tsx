import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../Stepper/Stepper';
import { OptionGrid } from './OptionGrid';

interface YearPickerProps {
  year: number;
  currentYear: number;
  onSelect: (year: number) => void;
}

const YEARS_PER_PAGE = 12;
const PAST_YEARS_ON_FIRST_PAGE = 10;

export function YearPicker({
  year,
  currentYear,
  onSelect,
}: YearPickerProps): ReactElement {
  const { t } = useTranslation();
  const [firstYear, setFirstYear] = useState(year - PAST_YEARS_ON_FIRST_PAGE);
  const options = Array.from({ length: YEARS_PER_PAGE }, (_, index) => ({
    value: firstYear + index,
    label: String(firstYear + index),
  }));
  return (
    <>
      <Stepper
        title={`${firstYear}–${firstYear + YEARS_PER_PAGE - 1}`}
        onPress={() => onSelect(year)}
        steps={{
          previousLabel: t('calendar.earlierYears'),
          nextLabel: t('calendar.laterYears'),
          onStep: direction =>
            setFirstYear(firstYear + direction * YEARS_PER_PAGE),
        }}
      />
      <OptionGrid
        options={options}
        selectedValue={year}
        currentValue={currentYear}
        onSelect={onSelect}
      />
    </>
  );
}
