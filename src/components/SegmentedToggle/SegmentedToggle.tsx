import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { useTheme, type ColorName, type Theme } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { styles } from './styles';

interface SegmentedToggleProps<Value extends string> {
  options: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value | null;
  onChange: (value: Value) => void;
  /** True on a book gradient. */
  isOnHeader?: boolean;
  style?: StyleProp<ViewStyle>;
}

type ToggleColors = Record<
  'track' | 'text' | 'selection' | 'selectedText',
  ColorName
>;

function getToggleColors(theme: Theme, isOnHeader: boolean): ToggleColors {
  const isOnDarkHeader = isOnHeader && theme.scheme === 'dark';
  return {
    track: isOnHeader ? 'headerControl' : 'surfaceMuted',
    text: isOnHeader ? 'textOnHeaderSecondary' : 'onSurfaceVariant',
    selection: isOnDarkHeader ? 'primary' : 'surfaceSelected',
    selectedText: isOnDarkHeader ? 'onPrimary' : 'onSurface',
  };
}

export function SegmentedToggle<Value extends string>({
  options,
  selectedValue,
  onChange,
  isOnHeader = false,
  style,
}: SegmentedToggleProps<Value>): ReactElement {
  const theme = useTheme();
  const { track, text, selection, selectedText } = getToggleColors(
    theme,
    isOnHeader,
  );
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: theme.colors[track] }, style]}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? selectedText : text;
        return (
          <ScalePressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.segment}>
            <View
              style={[
                styles.pill,
                isSelected && { backgroundColor: theme.colors[selection] },
              ]}>
              {icon && <Icon name={icon} size={16} color={color} />}
              <AppText
                variant="labelStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
                {label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}
