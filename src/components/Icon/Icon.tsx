import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { getTint, type TintName } from '../../styles/tagColors';
import { useTheme, type ColorName } from '../../styles/theme';
import { size as sizeTokens } from '../../styles/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tint?: TintName;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({
  name,
  size = sizeTokens.iconMedium,
  color = 'onSurface',
  tint,
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ? getTint(theme, tint).text : theme.colors[color]}
    />
  );
}
