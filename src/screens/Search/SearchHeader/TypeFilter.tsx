import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet/OptionSheet';
import type { EntryType } from '../../../domain/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateSearch } from '../../../store/slices/searchSlice';
import { DropdownChip } from './DropdownChip';

const TYPE_OPTIONS = [null, 'expense', 'income'] as const;

export function TypeFilter(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedType = useAppSelector(state => state.search.filter.type);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getTypeLabel(type: EntryType | null): string {
    return type ? t(`common.totals.${type}`) : t('search.anyType');
  }

  return (
    <>
      <DropdownChip
        label={getTypeLabel(selectedType)}
        isActive={selectedType !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('search.type')}
          options={TYPE_OPTIONS.map(value => ({
            value,
            label: getTypeLabel(value),
          }))}
          selectedValue={selectedType}
          onSelect={type => dispatch(updateSearch({ type }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
