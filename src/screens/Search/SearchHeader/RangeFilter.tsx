import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { DateRangeControl } from '../../../components/DateRangeControl/DateRangeControl';
import { ALL_TIME, isSameRange } from '../../../domain/dates';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateSearch } from '../../../store/slices/searchSlice';
import { getRangeLabel } from '../filterLabels';
import { DropdownChip } from './DropdownChip';

export function RangeFilter(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const dispatch = useAppDispatch();
  const selectedRange = useAppSelector(state => state.search.filter.range);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DropdownChip
        label={getRangeLabel(t, formatter, selectedRange, today)}
        isActive={!isSameRange(selectedRange, ALL_TIME)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={t('search.dateRange')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label={t('common.done')}
              onPress={() => setIsSheetOpen(false)}
            />
          }>
          <DateRangeControl
            isOutlined
            range={selectedRange}
            onChange={range => dispatch(updateSearch({ range }))}
          />
        </BottomSheet>
      )}
    </>
  );
}
