import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const AVATAR_DIAMETER = 36;
export const ROW_DIVIDER_INSET = AVATAR_DIAMETER + 2 * spacing.md;

export const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  searchField: {
    minHeight: size.minTouchTarget,
    paddingLeft: 10,
    paddingRight: 0,
  },
  listContent: { paddingTop: spacing.md },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, marginLeft: spacing.md },
  renameRow: {
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  renameControls: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  renameAvatar: { marginRight: 6 },
  renameMessages: { marginLeft: AVATAR_DIAMETER + spacing.md },
  renameError: { marginTop: spacing.sm },
  nameField: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalidNameField: { borderColor: colors.expense },
  nameLength: { marginLeft: spacing.xs },
  mergeHint: { flexDirection: 'row', gap: spacing.xs, marginTop: 6 },
  illustration: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  mergeTarget: { maxWidth: '100%', flexDirection: 'row', gap: spacing.sm },
  arrow: { height: size.chipHeight, justifyContent: 'center' },
  summary: { flexShrink: 1, alignItems: 'center', gap: 6 },
  summaryPill: {
    maxWidth: '100%',
    minHeight: size.chipHeight,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  summaryCount: { textAlign: 'center' },
}));
