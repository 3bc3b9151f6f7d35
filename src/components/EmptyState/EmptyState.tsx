import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenMetrics } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { Button, type ButtonProps } from '../Button/Button';
import { useStyles } from './styles';

interface EmptyStateProps {
  title: string;
  /** Omitted on a short screen, to keep the action visible. */
  illustration?: ReactNode;
  hint?: string;
  action?: ButtonProps;
  /** Drawn below the action. */
  children?: ReactNode;
}

const MIN_ILLUSTRATED_HEIGHT = 720;

export function EmptyState({
  title,
  illustration,
  hint,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { height } = useScreenMetrics();
  return (
    <View style={styles.container}>
      {illustration && height >= MIN_ILLUSTRATED_HEIGHT && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText
          variant="paragraph"
          color="onSurfaceVariant"
          style={[styles.text, styles.hint]}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}
