import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

const RANK_WIDTH = 38;
const AVATAR_GAP = 10;
export const AVATAR_DIAMETER = 36;
export const RANKING_ROW_INSET = RANK_WIDTH + AVATAR_DIAMETER + AVATAR_GAP;

export const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  totalRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  totalColumn: { gap: spacing.sm },
  total: { paddingLeft: spacing.xs },
  wideToggle: { minWidth: 176 },
  chartSkeleton: { marginVertical: spacing.md },
  listHeader: { paddingTop: spacing.md, paddingHorizontal: size.screenMargin },
  footnote: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
  },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
  },
  pressedRow: { backgroundColor: colors.surfacePressed },
  rank: { width: RANK_WIDTH, textAlign: 'center' },
  rowContent: { flex: 1, marginLeft: AVATAR_GAP },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  tagLabel: { maxWidth: '100%' },
  illustration: {
    width: 232,
    gap: spacing.md,
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-3deg' }],
  },
  illustrationRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  illustrationBar: { height: 18, borderRadius: radius.chartBar },
}));
