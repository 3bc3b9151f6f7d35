import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    width: 64,
    height: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  sectionTitle: {
    width: 104,
    marginTop: 17,
    marginBottom: 9,
    marginLeft: spacing.xs,
  },
  row: {
    height: size.entryRowMinHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  avatar: { width: size.tagAvatarDiameter, height: size.tagAvatarDiameter },
  texts: { flex: 1, gap: spacing.sm },
  title: { width: '75%' },
}));
