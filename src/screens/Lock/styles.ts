import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.select<ViewStyle>({
    // On iOS, `display: 'none'` destroys the native screens of the navigator.
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    // Elsewhere, a transparent view would still take hardware keyboard focus.
    default: { display: 'none' },
  }),
  recoveryActions: { gap: spacing.md, paddingHorizontal: size.screenMargin },
});
