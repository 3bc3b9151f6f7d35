import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';

export const ROW_HEIGHT = 31;
export const CHANGE_WIDTH = 52;

export const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  legendLine: {
    width: 16,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.chartComparison,
  },
  legendText: { flexShrink: 1 },
  plot: { position: 'absolute', top: 0 },
  labelRow: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 7,
  },
  label: { paddingRight: spacing.xs },
  axis: { flexDirection: 'row', marginTop: spacing.xxs },
  tick: { alignItems: 'center' },
}));
