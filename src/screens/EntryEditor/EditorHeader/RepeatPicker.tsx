import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet/OptionSheet';
import { getDayOfMonth } from '../../../domain/dates';
import { FREQUENCIES } from '../../../domain/recurrence';
import type {
  Frequency,
  LocalDate,
  RecurringRule,
} from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';

interface RepeatPickerProps {
  date: LocalDate;
  /** The rule being edited, for which "No repeat" is not offered. */
  rule: RecurringRule | null;
  selectedFrequency: Frequency | null;
  onSelect: (frequency: Frequency | null) => void;
  onClose: () => void;
}

export function RepeatPicker({
  date,
  rule,
  selectedFrequency,
  onSelect,
  onClose,
}: RepeatPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  function describeAnchor(frequency: Frequency): string | undefined {
    // A rule for the 31st keeps that day while its next date is 28 February.
    const isUnchanged = rule?.frequency === frequency && rule.nextDate === date;
    const anchorDate = isUnchanged ? rule.anchorDate : date;
    switch (frequency) {
      case 'daily':
        return undefined;
      case 'weekly':
      case 'biweekly':
        return t('editor.repeat.onDay', {
          day: formatDate(anchorDate, 'weekday'),
        });
      case 'monthly':
        return t('editor.repeat.onDayOfMonth', {
          day: getDayOfMonth(anchorDate),
        });
      case 'yearly':
        return t('editor.repeat.onDay', {
          day: formatDate(anchorDate, 'monthDay'),
        });
    }
  }

  const frequencyOptions = FREQUENCIES.map(frequency => ({
    value: frequency,
    label: t(`recurring.frequencies.${frequency}`),
    detail: describeAnchor(frequency),
  }));
  const noRepeatOption = { value: null, label: t('editor.repeat.none') };
  return (
    <OptionSheet<Frequency | null>
      title={t('editor.repeat.title')}
      options={rule ? frequencyOptions : [noRepeatOption, ...frequencyOptions]}
      selectedValue={selectedFrequency}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
