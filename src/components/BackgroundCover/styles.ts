import { createThemedStyles } from '../../styles/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
