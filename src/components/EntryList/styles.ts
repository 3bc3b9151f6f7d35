import { createThemedStyles } from '../../styles/theme';
import { size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  heading: { paddingHorizontal: size.screenMargin },
  overlay: { position: 'absolute', inset: 0 },
  highlight: { backgroundColor: colors.accentBackground },
  swipedRow: { backgroundColor: colors.surfaceMuted },
  actionLayer: { alignItems: 'flex-end', backgroundColor: colors.destructive },
  deleteAction: {
    flex: 1,
    width: size.swipeActionWidth,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
