import { createThemedStyles } from '../../styles/theme';
import { radius, size } from '../../styles/tokens';

const SHADOW_EXTENT = 10;

export const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  // Clips the slice's shadow where it would fall on an adjacent row.
  cell: { overflow: 'hidden', paddingHorizontal: size.screenMargin },
  lastCell: { paddingBottom: SHADOW_EXTENT, marginBottom: -SHADOW_EXTENT },
  slice: { overflow: 'hidden', backgroundColor: colors.surface, ...cardShadow },
  firstSlice: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSlice: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
