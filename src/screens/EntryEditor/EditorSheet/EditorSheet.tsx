import {
  useEffect,
  useLayoutEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StatusBar,
} from 'react-native';
import {
  GestureHandlerRootView,
  type PanGesture,
} from 'react-native-gesture-handler';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { BackgroundCover } from '../../../components/BackgroundCover/BackgroundCover';
import { useDragToClose } from '../../../components/BottomSheet/useDragToClose';
import { useHeaderTopPadding } from '../../../components/GradientHeader/GradientHeader';
import {
  OverlayHost,
  type OverlayHostHandle,
} from '../../../components/Overlay/OverlayHost';
import type { EditorTarget } from '../../../domain/entryDraft';
import { getFadeTiming } from '../../../styles/animation';
import { useScreenMetrics } from '../../../styles/layout';
import { motion } from '../../../styles/tokens';
import { useStyles } from './styles';

interface EditorSheetProps {
  targetKind: EditorTarget['kind'];
  isOpen: boolean;
  /** A request to close: Android Back, a drag, or a tap above the sheet. */
  onClose: () => void;
  /** Called when the sheet has slid out. */
  onClosed: () => void;
  renderContent: (dragGesture: PanGesture) => ReactNode;
}

/**
 * The library's container is transparent and as high as the screen, so that
 * the pickers and dialogs inside the Modal can cover all of it.
 */
export function EditorSheet({
  targetKind,
  isOpen,
  onClose,
  onClosed,
  renderContent,
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useScreenMetrics();
  const topGap = useHeaderTopPadding();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const overlayHostRef = useRef<OverlayHostHandle>(null);

  // The library reads `height` only in open(), so a resize opens it again.
  useLayoutEffect(() => {
    if (isOpen) {
      sheetRef.current?.open();
    } else {
      sheetRef.current?.close();
    }
  }, [height, isOpen]);

  const scrimOpacity = useSharedValue(0);
  useEffect(() => {
    Keyboard.dismiss();
    scrimOpacity.set(withTiming(isOpen ? 1 : 0, getFadeTiming('fade')));
  }, [isOpen, scrimOpacity]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: scrimOpacity.value }));

  const { dragGesture, dragOffset } = useDragToClose(onClose);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.value }],
  }));

  function closeTopLayer(): void {
    if (!overlayHostRef.current?.closeTopOverlay()) {
      onClose();
    }
  }

  return (
    <RawBottomSheet
      ref={sheetRef}
      height={height}
      openDuration={isMotionReduced ? 0 : motion.durationMs.sheet}
      closeDuration={isMotionReduced ? 0 : motion.durationMs.fade}
      closeOnPressMask={false}
      onClose={onClosed}
      customStyles={{ wrapper: styles.wrapper, container: styles.container }}
      customAvoidingViewProps={{ enabled: false, behavior: undefined }}
      customModalProps={{
        // The library would hide the Modal when open() interrupts close().
        visible: true,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: closeTopLayer,
      }}>
      <StatusBar barStyle="light-content" />
      <Animated.View style={[styles.scrim, { height }, scrimStyle]} />
      <GestureHandlerRootView style={[{ height }, !isOpen && styles.inert]}>
        <OverlayHost ref={overlayHostRef}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={{ height: topGap }}
          />
          <Animated.View
            role="dialog"
            aria-label={t(`editor.titles.${targetKind}`)}
            onAccessibilityEscape={onClose}
            style={[styles.panel, dragStyle]}>
            <KeyboardAvoidingView
              behavior="padding"
              keyboardVerticalOffset={topGap}
              style={styles.fill}>
              {renderContent(dragGesture)}
            </KeyboardAvoidingView>
          </Animated.View>
        </OverlayHost>
      </GestureHandlerRootView>
      <BackgroundCover />
    </RawBottomSheet>
  );
}
