import { StyleSheet } from 'react-native';
import { size } from '../../styles/tokens';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: size.screenMargin },
});
