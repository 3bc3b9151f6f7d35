import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
  rowBanner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
