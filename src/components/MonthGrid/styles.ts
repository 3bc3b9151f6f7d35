import { createThemedStyles } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

export const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row' },
  weekday: {
    flex: 1,
    paddingTop: spacing.xs,
    paddingBottom: 6,
    textAlign: 'center',
  },
  column: { flex: 1 },
  touchTarget: { padding: 1.5 },
  pressedTarget: { opacity: 0.6 },
  cell: {
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.calendarCell,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  todayCell: { borderColor: colors.onSurface },
  selectedCell: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
