import { createThemedStyles } from '../../../styles/theme';
import { radius, size, spacing } from '../../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    overflow: 'hidden',
    paddingHorizontal: size.screenMargin,
    paddingBottom: spacing.md,
    borderRadius: radius.sheet,
  },
  expandedHeader: { flexGrow: 1 },
  shortHeader: { paddingBottom: spacing.xs },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    opacity: 0.3,
    backgroundColor: colors.textOnHeader,
  },
  shortHandle: { marginVertical: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  typeToggle: { flexBasis: 224, flexShrink: 1 },
  currency: { minWidth: size.minTouchTarget, textAlign: 'center' },
  summary: {
    flex: 1,
    minHeight: size.minTouchTarget,
    justifyContent: 'center',
  },
  centeredText: { textAlign: 'center' },
  amountPanel: { flexGrow: 1 },
  inlineAmountPanel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: {
    width: '100%',
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
  },
  calculation: { fontSize: 19, lineHeight: 24 },
  amountError: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.headerCard,
  },
  stackedAmount: { marginBottom: 'auto' },
  scheduleControls: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
}));
