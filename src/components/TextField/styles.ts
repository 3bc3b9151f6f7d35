import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing, typography } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.minTouchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
  },
  field: {
    minHeight: size.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  headerField: {
    borderColor: colors.headerCard,
    backgroundColor: colors.headerCard,
  },
  focusedField: { borderColor: colors.primary },
  invalidField: { borderColor: colors.expense },
}));
