import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  toggle: { margin: spacing.md },
  bounds: { marginTop: -spacing.sm },
});
