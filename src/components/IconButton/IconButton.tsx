import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../../styles/theme';
import { BUTTON_COLORS, type ButtonVariant } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { styles } from './styles';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Without a variant the button has no background. */
  variant?: ButtonVariant;
  /** The icon colour of a button without a variant. */
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  color = 'onSurfaceVariant',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const buttonColors = variant && BUTTON_COLORS[variant];
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        buttonColors && { backgroundColor: colors[buttonColors.background] },
      ]}>
      <Icon name={icon} color={buttonColors?.foreground ?? color} />
    </ScalePressable>
  );
}
