import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { getDayOfMonth } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../styles/theme';
import type { TextVariant } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

export interface DayCellProps {
  date: LocalDate;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: LocalDate) => void;
  /** Read by a screen reader after the date. */
  accessibleDetails?: string[];
  numberVariant?: TextVariant;
  numberColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  /** Drawn below the day number. */
  children?: ReactNode;
}

export function DayCell({
  date,
  isSelected,
  isToday,
  onSelect,
  accessibleDetails = [],
  numberVariant,
  numberColor,
  style,
  children,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  return (
    <Pressable
      role="button"
      aria-label={[formatDate(date, 'longDate'), ...accessibleDetails].join(
        ', ',
      )}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={({ pressed }) => [
        styles.touchTarget,
        pressed && styles.pressedTarget,
      ]}>
      <View
        style={[
          styles.cell,
          style,
          isToday && styles.todayCell,
          isSelected && styles.selectedCell,
        ]}>
        <AppText
          variant={numberVariant}
          color={isSelected ? 'onPrimary' : numberColor}
          allowFontScaling={false}>
          {getDayOfMonth(date)}
        </AppText>
        {children}
      </View>
    </Pressable>
  );
}
