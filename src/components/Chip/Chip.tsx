import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getTint, type TintName } from '../../styles/tagColors';
import { useTheme } from '../../styles/theme';
import { size } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { BUTTON_COLORS, type ButtonVariant } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { useStyles } from './styles';

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defaults to the visible text. */
  accessibleName?: string;
  variant?: ButtonVariant;
  /** Takes precedence over the colours of `variant`. */
  tint?: TintName;
  isOutlined?: boolean;
  leading?: ReactNode;
  /** Lighter text after the label, such as a count. */
  detail?: string;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A 36-high pill inside a 44-high touch target. */
export function Chip({
  label,
  onPress,
  accessibleName,
  variant = 'secondary',
  tint,
  isOutlined = false,
  leading,
  detail,
  trailingIcon,
  style,
}: ChipProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { background, foreground } = BUTTON_COLORS[variant];
  const tintColors = tint && getTint(theme, tint);
  const backgroundColor = tintColors?.background ?? theme.colors[background];
  const textStyle = { color: tintColors?.text ?? theme.colors[foreground] };
  return (
    <ScalePressable
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}>
      <View
        style={[
          styles.pill,
          isOutlined ? styles.outlinedPill : { backgroundColor },
        ]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <AppText
          variant="labelStrong"
          numberOfLines={1}
          style={[styles.label, textStyle]}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" style={textStyle}>
            {detail}
          </AppText>
        )}
        {trailingIcon && (
          <View style={styles.trailing}>
            <Icon
              name={trailingIcon}
              size={size.iconSmall}
              color={foreground}
              tint={tint}
            />
          </View>
        )}
      </View>
    </ScalePressable>
  );
}
