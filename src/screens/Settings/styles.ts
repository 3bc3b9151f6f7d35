import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing, typography } from '../../styles/tokens';

/** At the default text size. */
export const TILES_HEIGHT = 114;

export const useStyles = createThemedStyles(({ colors }) => ({
  sections: { paddingHorizontal: size.screenMargin },
  tiles: { flexDirection: 'row', gap: spacing.sm, paddingTop: 14 },
  stackedTiles: { flexDirection: 'column' },
  tile: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.headerCard,
  },
  columnTile: { flex: 1, paddingRight: spacing.xs },
  stackedTile: { flexDirection: 'row', alignItems: 'center' },
  narrowTile: { paddingLeft: 10 },
  tileTexts: { flexShrink: 1 },
  tileDetail: { minHeight: typography.caption.lineHeight },
  error: { marginTop: spacing.md },
}));
