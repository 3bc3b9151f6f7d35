import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  appName: { marginTop: spacing.lg },
});
