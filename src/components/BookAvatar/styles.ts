import { StyleSheet } from 'react-native';
import { THEMES } from '../../styles/theme';
import { radius } from '../../styles/tokens';

export const DIAMETER = 32;

export const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  symbol: { color: THEMES.light.colors.textOnHeader },
});
