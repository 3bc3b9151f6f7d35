import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookGradient } from '../../components/Gradient/BookGradient';
import { Icon } from '../../components/Icon/Icon';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { useOpenNewEntry } from '../../hooks/useOpenNewEntry';
import { useAppSelector } from '../../store/hooks';
import { ThemeContext, THEMES } from '../../styles/theme';
import { useStyles } from './styles';

export function AddButton({
  usesSelectedDate,
}: {
  usesSelectedDate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openNewEntry = useOpenNewEntry();
  const date = useAppSelector(state =>
    usesSelectedDate ? state.calendar.selectedDate : undefined,
  );
  return (
    <ScalePressable
      aria-label={t('common.addEntry')}
      onPress={() => openNewEntry({ date })}
      style={styles.addButton}>
      <BookGradient isCircle />
      <ThemeContext value={THEMES.light}>
        <Icon name="plus" size={30} color="textOnHeader" />
      </ThemeContext>
    </ScalePressable>
  );
}
