import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ListRow } from '../../components/ListRow/ListRow';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import type { Appearance } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceRow({
  onSelect,
}: {
  onSelect: (appearance: Appearance) => void;
}): ReactElement {
  const { t } = useTranslation();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.appearance')}
        value={t(`settings.appearances.${appearance}`)}
        leading={<IconCircle icon="circle-half-full" tint="lime" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          selectedValue={appearance}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
