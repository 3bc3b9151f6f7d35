import { createThemedStyles } from '../../../styles/theme';
import { fontFamily, radius, spacing } from '../../../styles/tokens';

const SMALL_WIDGET_SIZE = 158;

export const useStyles = createThemedStyles(({ colors }) => ({
  preview: { gap: spacing.lg, marginTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedRow: { gap: spacing.lg },
  fill: { flex: 1 },
  bold: { fontFamily: fontFamily.bold },
  widget: {
    height: SMALL_WIDGET_SIZE,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colors.divider,
  },
  smallWidget: { width: SMALL_WIDGET_SIZE },
  balanceColumn: {
    flex: 1,
    paddingTop: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  bookRow: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  addCircle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  totals: { width: 136, maxWidth: '40%', gap: 6, margin: 10, marginLeft: 0 },
  totalCard: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.headerCard,
  },
  totalHeader: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  typeCircle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  income: { backgroundColor: colors.incomeBackground },
  expense: { backgroundColor: colors.expenseBackground },
}));
