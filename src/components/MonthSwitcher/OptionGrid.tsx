import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { useStyles } from './styles';

interface OptionGridProps<Value> {
  options: { value: Value; label: string; accessibleName?: string }[];
  selectedValue: Value | null;
  /** The option that contains today, which is outlined. */
  currentValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionGrid<Value extends string | number>({
  options,
  selectedValue,
  currentValue,
  onSelect,
}: OptionGridProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {options.map(({ value, label, accessibleName }) => {
        const isSelected = value === selectedValue;
        return (
          <ScalePressable
            key={value}
            aria-label={accessibleName}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.option,
              value === currentValue && styles.currentOption,
              isSelected && styles.selectedOption,
            ]}>
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'onSurface'}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}
