import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginVertical: spacing.md,
  },
  option: {
    height: size.keypadKeyHeight,
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  currentOption: { borderColor: colors.onSurface },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  shortcut: { flexGrow: 1 },
}));
