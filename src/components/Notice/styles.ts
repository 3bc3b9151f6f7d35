import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  toast: {
    minHeight: 52,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.snackbar,
    ...floatingShadow,
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, marginVertical: spacing.sm },
  action: {
    minHeight: size.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  timeoutBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.snackbarAction,
  },
}));
