import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  message: { flexShrink: 1 },
});
