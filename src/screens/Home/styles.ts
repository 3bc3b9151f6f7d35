import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  listSkeleton: { paddingHorizontal: size.screenMargin },
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  bookButton: {
    height: size.minTouchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.xs,
  },
  bookName: { flexShrink: 1 },
  iconCircle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chevronCircle: { backgroundColor: colors.headerControl },
  summary: { gap: spacing.md, paddingTop: 10, pointerEvents: 'none' },
  balance: { paddingHorizontal: spacing.xs },
  cardRow: { flexDirection: 'row', gap: spacing.sm },
  cardColumn: { gap: spacing.sm },
  card: {
    justifyContent: 'space-between',
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.headerCard,
  },
  cardTitleRow: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  cardIcon: { marginRight: 6 },
  cardTitle: { flexGrow: 1, marginRight: spacing.xxs },
  changePill: {
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  currencyButton: {
    minHeight: size.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  banner: { alignSelf: 'stretch' },
  illustration: { width: 280, alignItems: 'center' },
  illustrationDisc: {
    padding: spacing.xxxl,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  illustrationTag: {
    position: 'absolute',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
}));
