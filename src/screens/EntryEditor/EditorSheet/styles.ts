import { createThemedStyles } from '../../../styles/theme';
import { radius } from '../../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  wrapper: { backgroundColor: 'transparent' },
  container: { overflow: 'visible', backgroundColor: 'transparent' },
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
    backgroundColor: colors.scrimFullHeight,
  },
  inert: { pointerEvents: 'box-only' },
  fill: { flex: 1 },
  panel: {
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
