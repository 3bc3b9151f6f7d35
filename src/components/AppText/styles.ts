import { StyleSheet } from 'react-native';
import { typography } from '../../styles/tokens';

export const styles = StyleSheet.create(typography);
