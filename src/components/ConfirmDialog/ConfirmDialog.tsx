import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useBottomPadding } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { Button, type ButtonVariant } from '../Button/Button';
import { useHeaderTopPadding } from '../GradientHeader/GradientHeader';
import { IconCircle } from '../IconCircle/IconCircle';
import { Overlay } from '../Overlay/Overlay';
import { useOverlayProgress } from '../Overlay/OverlayLayer';
import { Scrim } from '../Overlay/Scrim';
import { WriteErrorBanner } from '../WriteErrorBanner/WriteErrorBanner';
import { useStyles } from './styles';

interface ConfirmDialogProps {
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  confirmVariant?: ButtonVariant;
  /** Drawn above the title. Defaults to the delete icon. */
  illustration?: ReactNode;
  /** While true, the dialog cannot be cancelled. */
  isBusy?: boolean;
  /** Shown in the confirm button while `isBusy`, such as "42%". */
  busyLabel?: string;
  /** The error of the confirmed write. */
  error?: Error | null;
}

/** Open while mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  function cancelUnlessBusy(): void {
    if (!props.isBusy) {
      props.onCancel();
    }
  }
  return (
    <Overlay onClose={cancelUnlessBusy}>
      <DialogPanel {...props} onCancel={cancelUnlessBusy} />
    </Overlay>
  );
}

function DialogPanel({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  confirmVariant = 'destructive',
  illustration = (
    <IconCircle icon="trash-can-outline" tint="red" diameter={56} />
  ),
  isBusy,
  busyLabel,
  error = null,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useHeaderTopPadding();
  const paddingBottom = useBottomPadding();
  const progress = useOverlayProgress('fade');
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  return (
    <View style={[styles.container, { paddingTop, paddingBottom }]}>
      <Scrim progress={progress} onPress={onCancel} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onCancel}
        style={[styles.dialog, fadeStyle]}>
        <ScrollView alwaysBounceVertical={false}>
          <View style={styles.illustration}>{illustration}</View>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText
            variant="paragraph"
            color="onSurfaceVariant"
            style={styles.message}>
            {message}
          </AppText>
        </ScrollView>
        <WriteErrorBanner error={error} />
        <View style={styles.buttons}>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={confirmVariant}
            isBusy={isBusy}
            busyLabel={busyLabel}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </Animated.View>
    </View>
  );
}
