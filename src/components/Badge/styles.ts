import { StyleSheet } from 'react-native';
import { radius, size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  badge: {
    minHeight: size.chipSmallHeight,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
