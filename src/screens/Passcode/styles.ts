import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing, typography } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  // The gradient continues behind the panel's rounded corners.
  header: {
    flex: 1,
    marginBottom: -radius.sheet,
    paddingBottom: radius.sheet,
  },
  headerContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  closeButton: { position: 'absolute', left: size.screenMargin },
  logo: { marginBottom: spacing.xl },
  title: { marginHorizontal: spacing.xxl, textAlign: 'center' },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  messageText: {
    flexShrink: 1,
    fontSize: typography.paragraph.fontSize,
    textAlign: 'center',
  },
  footnote: {
    minHeight: typography.footnote.lineHeight,
    textAlign: 'center',
  },
  indicator: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xl,
    marginBottom: spacing.xs,
  },
  dots: { gap: spacing.lg },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textOnHeader,
  },
  filledDot: { backgroundColor: colors.textOnHeader },
  countdown: {
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 18,
    borderRadius: radius.control,
    backgroundColor: colors.dateTile,
  },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  keyRow: { flexDirection: 'row', justifyContent: 'center', gap: 28 },
  key: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  digitKey: { backgroundColor: colors.surfaceMuted },
  disabledDigitKey: { borderWidth: 1, borderColor: colors.surfacePressed },
  digit: { fontSize: 28, lineHeight: 34 },
  optionError: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  optionsHint: { marginBottom: spacing.lg, paddingHorizontal: spacing.xs },
}));
