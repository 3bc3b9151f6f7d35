import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.md },
  // The buttons stack when their labels do not fit side by side.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cancelButton: { flexGrow: 1 },
  confirmButton: { flexGrow: 6 },
  dateCard: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  dateTile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.dateTile,
  },
  dateTileDay: { marginTop: -spacing.xs },
  dateTexts: { flex: 1 },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  countRow: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stackedCountRow: { flexWrap: 'wrap' },
  label: {
    width: '46%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stackedLabel: { width: '100%' },
  cell: { width: '27%', textAlign: 'right' },
  wideCell: { width: '50%', textAlign: 'right' },
}));
