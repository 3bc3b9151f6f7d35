import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme, type ColorName } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { styles } from './styles';

export const BUTTON_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'onSurface' },
  destructive: { background: 'destructive', foreground: 'onDestructive' },
  destructiveTonal: { background: 'expenseBackground', foreground: 'expense' },
  header: { background: 'headerControl', foreground: 'textOnHeader' },
  disabled: { background: 'surfacePressed', foreground: 'onSurfaceVariant' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Keeps the button's size, shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shown beside the spinner, such as "42%". */
  busyLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const MAX_FONT_SCALE = 1.5;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  busyLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } =
    BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  const textProps = {
    variant: isCompact ? 'bodyStrong' : 'headline',
    color: foreground,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: styles.label,
  } as const;
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: colors[background] },
        style,
      ]}>
      <View style={[styles.content, isBusy && styles.hiddenContent]}>
        {icon && <Icon name={icon} color={foreground} />}
        <AppText {...textProps}>{label}</AppText>
      </View>
      {isBusy && (
        <View style={[styles.content, styles.busyContent]}>
          <ActivityIndicator aria-hidden color={colors[foreground]} />
          {busyLabel !== undefined && (
            <AppText {...textProps}>{busyLabel}</AppText>
          )}
        </View>
      )}
    </ScalePressable>
  );
}
