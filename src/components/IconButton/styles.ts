import { StyleSheet } from 'react-native';
import { radius, size } from '../../styles/tokens';

export const styles = StyleSheet.create({
  button: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
