import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip/Chip';
import { DatePickerSheet } from '../../../components/DatePickerSheet/DatePickerSheet';
import { Icon } from '../../../components/Icon/Icon';
import type { EditorTarget } from '../../../domain/entryDraft';
import { size } from '../../../styles/tokens';
import { useDraftDate } from './useDraftDate';

export function DateControl({
  target,
}: {
  target: EditorTarget;
}): ReactElement {
  const { t } = useTranslation();
  const { date, dateLabel, selectDate } = useDraftDate(target);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isRule = target.kind === 'recurringRule';
  const title = isRule ? t('editor.nextDate') : t('calendar.date');
  return (
    <>
      <Chip
        label={isRule ? t('editor.nextOn', { date: dateLabel }) : dateLabel}
        accessibleName={`${title}, ${dateLabel}`}
        variant="header"
        leading={
          <Icon
            name="calendar-blank-outline"
            size={size.iconSmall}
            color="textOnHeader"
          />
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={title}
          selectedDate={date}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
