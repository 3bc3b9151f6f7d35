import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme, type ColorName } from '../../styles/theme';
import type { TextVariant } from '../../styles/tokens';
import { styles } from './styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}
