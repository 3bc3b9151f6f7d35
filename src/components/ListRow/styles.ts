import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: size.listRowMinHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  pressedRow: { backgroundColor: colors.surfacePressed },
  leading: { marginLeft: -spacing.xxs, marginRight: spacing.sm },
  texts: { flex: 1, marginRight: spacing.xs },
  value: { maxWidth: '45%', textAlign: 'right' },
  radio: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    marginRight: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedRadio: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
