import { StyleSheet } from 'react-native';
import { radius } from '../../styles/tokens';

export const styles = StyleSheet.create({
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
