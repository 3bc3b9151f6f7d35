import { StyleSheet } from 'react-native';
import { size, spacing, typography } from '../../styles/tokens';

export const LEADING_ICON_DIAMETER = 40;

export const styles = StyleSheet.create({
  block: { marginTop: spacing.md },
  cardBlock: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  summary: { gap: spacing.lg, marginTop: spacing.xxs },
  summaryTexts: { paddingHorizontal: spacing.xs },
  summaryHint: { minHeight: typography.label.lineHeight },
  textButton: {
    minHeight: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
