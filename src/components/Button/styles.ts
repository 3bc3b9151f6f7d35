import { StyleSheet } from 'react-native';
import { size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  button: {
    minHeight: size.buttonHeight,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: size.buttonHeight / 2,
  },
  compactButton: { minHeight: size.minTouchTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hiddenContent: { opacity: 0 },
  busyContent: { position: 'absolute', inset: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
