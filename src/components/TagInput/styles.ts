import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const SUGGESTION_TEXT_INSET = 52;

export const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: size.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
  },
  fieldIcon: {
    height: size.minTouchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  input: { minWidth: 64 },
  frame: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  activeFrame: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: 2,
  },
  invalidFrame: { borderColor: colors.expense },
  suggestions: { marginTop: 6 },
  row: {
    minHeight: size.listRowMinHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.control,
  },
  pressedRow: { backgroundColor: colors.surfacePressed },
  rowTitle: { flex: 1 },
}));
