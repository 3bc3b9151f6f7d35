import { StyleSheet } from 'react-native';
import { radius } from '../../styles/tokens';

export const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
