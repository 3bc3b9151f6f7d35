import { createThemedStyles } from '../../../styles/theme';
import { fontFamily, radius, size, spacing } from '../../../styles/tokens';

export const SYMBOL_DIAMETER = 44;

export const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  list: { gap: spacing.md },
  hint: { marginTop: -spacing.xs, textAlign: 'center' },
  card: {
    minHeight: 80,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  selectionRing: {
    position: 'absolute',
    inset: -spacing.xs,
    borderRadius: radius.card + spacing.xs,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  checkCircle: {
    width: SYMBOL_DIAMETER,
    height: SYMBOL_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
  name: { fontFamily: fontFamily.bold },
  menuLayer: { flex: 1, paddingHorizontal: size.screenMargin },
  aboveCard: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  cardCopy: { pointerEvents: 'none' },
  menu: {
    maxWidth: '100%',
    alignSelf: 'flex-end',
    marginVertical: spacing.sm,
    ...floatingShadow,
  },
}));
