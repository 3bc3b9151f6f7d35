import { createThemedStyles } from '../../../styles/theme';
import { radius, size, spacing, typography } from '../../../styles/tokens';

export const TEXT_INSET = 2 * spacing.md + size.iconMedium;
const NOTE_PADDING = (size.minTouchTarget - typography.body.lineHeight) / 2;

export const useStyles = createThemedStyles(({ colors }) => ({
  fittedScrollView: { flexGrow: 0 },
  content: { paddingTop: spacing.md, paddingHorizontal: size.screenMargin },
  shortContent: { paddingTop: 6 },
  noteFrame: {
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  joinedNoteFrame: {
    marginBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  activeNoteFrame: { borderWidth: 2, borderColor: colors.primary },
  invalidNoteFrame: { borderColor: colors.expense },
  noteRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  // Offsets the wider border, so that the text stays in position.
  activeNoteRow: { margin: -1 },
  noteIcon: {
    alignSelf: 'flex-start',
    marginTop: (size.minTouchTarget - size.iconMedium) / 2,
  },
  noteInput: {
    paddingVertical: NOTE_PADDING,
    lineHeight: typography.body.lineHeight,
  },
  // Scrolled text would show in the padding as a cut-off line.
  multiRowNoteInput: { paddingVertical: 0, marginVertical: NOTE_PADDING },
  noteError: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  joinedTagFrame: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  suggestions: {
    flexGrow: 0,
    marginTop: 6,
    marginHorizontal: -size.screenMargin,
  },
  shortSuggestions: { marginTop: spacing.xxs },
  suggestionRows: {
    flexGrow: 1,
    flexDirection: 'column',
    paddingHorizontal: size.screenMargin,
  },
  suggestionRow: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  stretchedChip: { flexGrow: 1 },
  draftBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentBackground,
  },
  draftMessage: { flex: 1 },
  discardButton: {
    minHeight: size.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
