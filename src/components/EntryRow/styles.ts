import { createThemedStyles } from '../../styles/theme';
import { fontFamily, radius, size, spacing } from '../../styles/tokens';

/** The distance from a row's left edge to its note, and its divider inset. */
export const ENTRY_ROW_INSET = size.tagAvatarDiameter + 2 * spacing.md;
export const ROW_END_PADDING = spacing.lg;
export const COLUMN_GAP = spacing.sm;
export const BADGE_GAP = spacing.xs;
export const BOOK_DOT_DIAMETER = 8;
export const BOOK_DOT_GAP = 6;

export const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: size.entryRowMinHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: ROW_END_PADDING,
    paddingVertical: spacing.sm,
  },
  pressedRow: { backgroundColor: colors.surfacePressed },
  texts: { flex: 1, gap: spacing.xxs, marginLeft: spacing.md },
  noteLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkingText: { flexShrink: 1 },
  match: { fontFamily: fontFamily.bold },
  badges: { flexDirection: 'row', gap: BADGE_GAP },
  sideFigures: {
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginLeft: COLUMN_GAP,
  },
  captionLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: BOOK_DOT_GAP,
  },
  bookDot: {
    width: BOOK_DOT_DIAMETER,
    height: BOOK_DOT_DIAMETER,
    borderRadius: radius.pill,
  },
}));
