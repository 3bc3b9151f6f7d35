import { createThemedStyles } from '../../styles/theme';
import { fontFamily, radius, spacing } from '../../styles/tokens';

const TILE_SIZE = 46;

export const RULE_ROW_INSET = TILE_SIZE + 2 * spacing.md;

export const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  currentMonthTile: { backgroundColor: colors.dateTile },
  tileDay: { marginTop: -spacing.xxs, fontFamily: fontFamily.bold },
  sheetContent: { gap: spacing.md },
}));
