import { StyleSheet } from 'react-native';
import { radius, size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: size.screenMargin },
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  watermark: { position: 'absolute', right: -spacing.sm },
  titleRow: {
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  subtitle: { marginTop: -spacing.xs },
});
