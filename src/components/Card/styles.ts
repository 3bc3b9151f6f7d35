import { createThemedStyles } from '../../styles/theme';
import { radius } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  shadow: cardShadow,
  outline: { borderWidth: 1, borderColor: colors.divider },
  divider: { height: 1, marginTop: -1, backgroundColor: colors.divider },
}));
