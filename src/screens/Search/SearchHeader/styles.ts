import { createThemedStyles } from '../../../styles/theme';
import { radius, size, spacing } from '../../../styles/tokens';

const MAX_VISIBLE_CHIP_ROWS = 2.7;

export const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.headerCard,
  },
  fieldScroll: {
    flex: 1,
    maxHeight: MAX_VISIBLE_CHIP_ROWS * size.minTouchTarget,
  },
  field: { gap: spacing.sm, paddingRight: 0 },
  filterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  narrowGap: { columnGap: spacing.xs },
  booksSwitch: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    marginLeft: 'auto',
  },
}));
