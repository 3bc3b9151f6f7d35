import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'center', paddingHorizontal: 28 },
  dialog: {
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  illustration: {
    alignItems: 'center',
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
  title: { textAlign: 'center' },
  message: { marginTop: spacing.sm, textAlign: 'center' },
  // The buttons stack when their labels do not fit side by side.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
