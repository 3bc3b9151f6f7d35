import { createThemedStyles } from '../../styles/theme';
import { radius } from '../../styles/tokens';

export const THUMB_TRAVEL = 20;

export const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onSnackbar,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
