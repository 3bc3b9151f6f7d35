import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  fittedBody: { flexShrink: 1 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.chartComparison,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: size.screenMargin,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  subtitle: { marginTop: -spacing.xs },
  content: {
    paddingHorizontal: size.screenMargin,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: size.screenMargin,
  },
}));
