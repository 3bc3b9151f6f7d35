import { createThemedStyles } from '../../styles/theme';
import { fontFamily, radius, size, spacing } from '../../styles/tokens';

/** The screen width that a card's texts cannot use. */
export const CARD_TEXT_INSETS =
  2 * (size.screenMargin + spacing.lg) + size.tagAvatarDiameter + spacing.md;

const MARKER_HEIGHT = 14;
const MARKER_SLOT_WIDTH = 6;

export const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  summary: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  list: { gap: spacing.md, paddingTop: spacing.md },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  card: {
    gap: 11,
    paddingTop: spacing.md,
    paddingBottom: 14,
    paddingHorizontal: spacing.lg,
  },
  cardHeader: { flexDirection: 'row', gap: spacing.md },
  // The remainder moves below the titles when both do not fit side by side.
  cardTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  cardTitles: { flexGrow: 1, flexShrink: 1 },
  remainder: { marginLeft: 'auto', alignItems: 'flex-end' },
  remainderAmount: { fontFamily: fontFamily.bold },
  barTrack: {
    height: size.progressBarHeight,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  barFill: { height: '100%', overflow: 'hidden', borderRadius: radius.pill },
  markerSlot: {
    position: 'absolute',
    top: (size.progressBarHeight - MARKER_HEIGHT) / 2,
    width: MARKER_SLOT_WIDTH,
    alignItems: 'center',
    marginLeft: -MARKER_SLOT_WIDTH / 2,
    backgroundColor: colors.surface,
  },
  marker: {
    width: 2,
    height: MARKER_HEIGHT,
    borderRadius: 1,
    backgroundColor: colors.onSurface,
  },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // The bottom padding holds the pills' shadow, which the scroll view clips.
  pillScroller: { flexGrow: 0, marginBottom: -spacing.sm },
  pills: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: 10,
    paddingHorizontal: size.screenMargin,
  },
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...cardShadow,
  },
  pillRemainder: { marginTop: -spacing.xxs },
  ringCenter: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
