import { StyleSheet } from 'react-native';
import { radius, size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  track: {
    height: size.minTouchTarget,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  segment: {
    flexGrow: 1,
    minWidth: size.minTouchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flex: 1,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
