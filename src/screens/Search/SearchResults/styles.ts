import { createThemedStyles } from '../../../styles/theme';
import { radius, size, spacing } from '../../../styles/tokens';

export const TOTAL_CARD_GAP = spacing.sm;
export const TOTAL_CARD_PADDING = spacing.md;

export const useStyles = createThemedStyles(({ colors }) => ({
  summary: { paddingHorizontal: size.screenMargin },
  cards: { gap: spacing.md },
  // The negative margins and equal padding keep the shadows from being clipped.
  totalRow: {
    marginHorizontal: -size.screenMargin,
    marginVertical: -spacing.sm,
  },
  totalCards: {
    gap: TOTAL_CARD_GAP,
    paddingHorizontal: size.screenMargin,
    paddingVertical: spacing.sm,
  },
  totalCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: TOTAL_CARD_PADDING,
    paddingVertical: 10,
  },
  typeTotals: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  disc: {
    width: 144,
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', width: 90, flexDirection: 'row' },
  firstBadge: {
    top: 22,
    right: 126,
    justifyContent: 'flex-end',
    transform: [{ rotate: '-8deg' }, { scale: 1.3 }],
  },
  secondBadge: {
    bottom: 24,
    left: 126,
    transform: [{ rotate: '7deg' }, { scale: 1.3 }],
  },
}));
