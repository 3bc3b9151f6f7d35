import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ALL_TIME,
  getMonthKey,
  getMonthRange,
  isSameRange,
} from '../../domain/dates';
import {
  getPeriodRange,
  getPeriodUnit,
  setRangeBound,
  type PeriodUnit,
} from '../../domain/periods';
import type { DateRange } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { Card, Divider } from '../Card/Card';
import { DatePickerSheet } from '../DatePickerSheet/DatePickerSheet';
import { ListRow, TEXT_ROW_INSET } from '../ListRow/ListRow';
import { SegmentedToggle } from '../SegmentedToggle/SegmentedToggle';
import { styles } from './styles';

interface DateRangeControlProps {
  /** `ALL_TIME` for no limit. */
  range: DateRange;
  onChange: (range: DateRange) => void;
  /** True on a sheet. */
  isOutlined?: boolean;
}

export function DateRangeControl({
  range,
  onChange,
  isOutlined,
}: DateRangeControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const [isCustom, setIsCustom] = useState(false);

  const isAllTime = isSameRange(range, ALL_TIME);
  const containsToday = range.startDate <= today && today <= range.endDate;
  const anchorMonth = getMonthKey(containsToday ? today : range.startDate);
  const boundLabels = {
    startDate: t('calendar.from'),
    endDate: t('calendar.to'),
  };

  function selectMode(mode: PeriodUnit | 'custom'): void {
    setIsCustom(mode === 'custom');
    if (mode !== 'custom') {
      onChange(getPeriodRange(mode, anchorMonth));
    } else if (isAllTime) {
      onChange(getMonthRange(anchorMonth));
    }
  }

  function renderBoundRow(bound: keyof DateRange): ReactElement {
    return (
      <ListRow
        title={boundLabels[bound]}
        titleColor="onSurfaceVariant"
        valueColor="onSurface"
        value={formatDate(range[bound], 'monthDayYear')}
        onPress={() => setEditedBound(bound)}
      />
    );
  }

  return (
    <Card isOutlined={isOutlined}>
      <SegmentedToggle
        options={[
          { value: 'month', label: t('calendar.month') },
          { value: 'year', label: t('calendar.year') },
          { value: 'allTime', label: t('calendar.allTime') },
          { value: 'custom', label: t('calendar.custom') },
        ]}
        selectedValue={
          isCustom && !isAllTime ? 'custom' : (getPeriodUnit(range) ?? 'custom')
        }
        onChange={selectMode}
        style={styles.toggle}
      />
      {!isAllTime && (
        <View style={styles.bounds}>
          {renderBoundRow('startDate')}
          <Divider inset={TEXT_ROW_INSET} />
          {renderBoundRow('endDate')}
        </View>
      )}
      {editedBound && (
        <DatePickerSheet
          title={boundLabels[editedBound]}
          selectedDate={range[editedBound]}
          onSelect={date => onChange(setRangeBound(range, editedBound, date))}
          onClose={() => setEditedBound(null)}
        />
      )}
    </Card>
  );
}
