import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 132,
    height: size.minTouchTarget,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.dateTile,
  },
  center: {
    flexGrow: 1,
    minWidth: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  subtitle: { marginTop: -spacing.xs },
}));
