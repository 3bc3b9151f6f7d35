import { createThemedStyles } from '../../../styles/theme';
import { radius, size, spacing } from '../../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: size.screenMargin,
    paddingVertical: spacing.xs,
  },
  // Takes the spare height, and gives it up when the keyboard opens.
  preview: {
    flexGrow: 1,
    overflow: 'hidden',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.dialog,
  },
  watermark: { position: 'absolute', right: -spacing.md, bottom: -spacing.xl },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.xs,
  },
  swatchCell: {
    width: '16.66%',
    alignItems: 'center',
    paddingVertical: spacing.xxs,
  },
  swatchFrame: {
    width: '100%',
    maxWidth: 56,
    aspectRatio: 1,
    padding: spacing.xs,
  },
  swatch: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  swatchRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onSurface,
  },
  currencyField: {
    minHeight: size.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  currencyHint: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
}));
