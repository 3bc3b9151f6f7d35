import { StyleSheet } from 'react-native';
import { size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Unlike an opaque view on top, this also blocks hardware keyboard focus.
  hidden: { display: 'none' },
  recoveryActions: { gap: spacing.md, paddingHorizontal: size.screenMargin },
});
