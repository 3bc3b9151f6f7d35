import { createThemedStyles } from '../../styles/theme';
import { radius, size, spacing } from '../../styles/tokens';

const KEY_GAP = 6;

export const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: KEY_GAP },
  compactKeypad: { gap: spacing.xs },
  row: { height: size.keypadKeyHeight, flexDirection: 'row', gap: KEY_GAP },
  compactRow: { height: size.minTouchTarget, gap: spacing.xs },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  numberKey: { flex: 1, backgroundColor: colors.surfaceMuted },
  operatorKey: { width: 68, backgroundColor: colors.accentBackground },
  keyLabel: { fontSize: 24, lineHeight: 30 },
}));
