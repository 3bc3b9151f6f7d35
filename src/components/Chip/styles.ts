import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minWidth: size.minTouchTarget,
    maxWidth: '100%',
    paddingVertical: size.chipHitSlop,
  },
  pill: {
    minHeight: size.chipHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  outlinedPill: { borderWidth: 1, borderColor: colors.surfacePressed },
  leading: { marginLeft: -spacing.xs },
  label: { flexShrink: 1 },
  trailing: { marginLeft: -spacing.xxs, marginRight: -spacing.xs },
}));
