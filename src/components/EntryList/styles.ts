import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

const SHADOW_EXTENT = 10;

export const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  content: { flexGrow: 1 },
  heading: { paddingHorizontal: size.screenMargin },
  // Each row draws a slice of its section's card, and clips the slice's shadow
  // where it would fall on an adjacent row.
  cell: { overflow: 'hidden', paddingHorizontal: size.screenMargin },
  lastCell: { paddingBottom: SHADOW_EXTENT, marginBottom: -SHADOW_EXTENT },
  cardSlice: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    ...cardShadow,
  },
  firstSlice: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSlice: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  overlay: { position: 'absolute', inset: 0 },
  highlight: { backgroundColor: colors.accentBackground },
  swipedRow: { backgroundColor: colors.surfaceMuted },
  actionLayer: { alignItems: 'flex-end', backgroundColor: colors.destructive },
  deleteAction: {
    flex: 1,
    width: size.swipeActionWidth,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
