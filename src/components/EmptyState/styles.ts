import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.lg,
  },
  illustration: { marginBottom: 14 },
  text: { textAlign: 'center' },
  hint: { maxWidth: 300 },
  action: { marginTop: 14, paddingHorizontal: spacing.xxl },
  disc: {
    width: 152,
    height: 152,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  topAccent: { position: 'absolute', top: 6, right: -2 },
  bottomAccent: { position: 'absolute', bottom: 16, left: -2 },
}));
