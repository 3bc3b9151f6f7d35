import { createThemedStyles } from '../../styles/theme';
import { fontFamily, size, spacing } from '../../styles/tokens';

export const AMOUNT_WIDTH = 42;

export const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
  },
  figure: { fontFamily: fontFamily.bold },
  skeleton: { marginHorizontal: size.screenMargin },
  grid: {
    marginTop: spacing.md,
    marginHorizontal: size.screenMargin,
    padding: 6.5,
  },
  // Keeps each cell 44 wide on a 320-wide screen.
  narrowGrid: { marginHorizontal: 0, padding: 6 },
  cell: {
    height: size.calendarCellHeight,
    justifyContent: 'flex-start',
    paddingTop: spacing.xxs,
    borderColor: colors.surfaceMuted,
  },
  cellAmount: { width: AMOUNT_WIDTH, lineHeight: 14, textAlign: 'center' },
}));
