import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing, typography } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  sections: { paddingTop: spacing.xxs, paddingHorizontal: size.screenMargin },
  tiles: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xxs },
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
