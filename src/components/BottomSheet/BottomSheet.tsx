import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useBottomPadding, useScreenMetrics } from '../../styles/layout';
import { useHeaderTopPadding } from '../GradientHeader/GradientHeader';
import { Overlay } from '../Overlay/Overlay';
import { useOverlayProgress } from '../Overlay/OverlayLayer';
import { Scrim } from '../Overlay/Scrim';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useStyles } from './styles';
import { useDragToClose } from './useDragToClose';

interface BottomSheetProps extends SheetHeaderProps {
  children: ReactNode;
  /** Stays fixed below the content. */
  footer?: ReactNode;
  /** Required for a text input: only this layout avoids the keyboard. */
  isFullHeight?: boolean;
  /** Pass false when `children` is a virtualized list. */
  isScrollable?: boolean;
}

/** Open while mounted. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  children,
  footer,
  isFullHeight = false,
  isScrollable = true,
  ...headerProps
}: BottomSheetProps): ReactElement {
  const { title, onClose } = headerProps;
  const styles = useStyles();
  const { height } = useScreenMetrics();
  const paddingTop = useHeaderTopPadding();
  const paddingBottom = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const progress = useOverlayProgress('sheet');
  const { dragGesture, dragOffset } = useDragToClose(onClose);
  const slideStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - progress.value) * height;
    return {
      opacity: isMotionReduced ? progress.value : 1,
      transform: [{ translateY: slideOffset + dragOffset.value }],
    };
  });

  return (
    <View style={[styles.container, { paddingTop }]}>
      <StatusBar barStyle="light-content" />
      <Scrim
        progress={progress}
        onPress={onClose}
        color={isFullHeight ? 'scrimFullHeight' : 'scrim'}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, isFullHeight && styles.fill, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        <KeyboardAvoidingView
          enabled={isFullHeight}
          behavior="padding"
          keyboardVerticalOffset={paddingTop}
          style={isFullHeight ? styles.fill : styles.fittedBody}>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                !footer && { paddingBottom },
              ]}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && (
            <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
          )}
        </KeyboardAvoidingView>
      </Animated.View>
    </View>
  );
}
