import { createThemedStyles } from '../../styles/theme';
import { size, spacing } from '../../styles/tokens';

export const MAX_SWIPE_DISTANCE = 2 * size.swipeActionWidth;

export const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  heading: { paddingHorizontal: size.screenMargin },
  overlay: { position: 'absolute', inset: 0 },
  highlight: { backgroundColor: colors.accentBackground },
  swipedRow: { backgroundColor: colors.surfaceMuted },
  actionLayer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: MAX_SWIPE_DISTANCE,
    alignItems: 'flex-end',
    backgroundColor: colors.destructive,
  },
  deleteAction: {
    flex: 1,
    width: size.swipeActionWidth,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
