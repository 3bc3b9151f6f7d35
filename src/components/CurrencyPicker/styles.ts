import { createThemedStyles } from '../../styles/theme';
import { size, spacing } from '../../styles/tokens';

export const SYMBOL_DIAMETER = 36;

export const useStyles = createThemedStyles(({ colors }) => ({
  margins: { marginHorizontal: size.screenMargin },
  searchField: { marginVertical: spacing.xs },
  row: {
    minHeight: size.listRowMinHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  pressedRow: { backgroundColor: colors.surfacePressed },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  code: { minWidth: 46 },
  name: { flexShrink: 1 },
}));
