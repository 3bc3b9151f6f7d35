import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { size } from '../../styles/tokens';
import {
  GradientHeader,
  useHeaderTopPadding,
} from '../GradientHeader/GradientHeader';
import { styles } from './styles';
import { TitleCrossfade } from './TitleCrossfade';

export interface HeaderScrollProps {
  /** For a Reanimated scroll view. */
  onScroll: ScrollHandlerProcessed;
  /** The space that the scroll content must leave at its top. */
  expandedHeight: number;
  collapsedHeight: number;
}

interface CollapsingHeaderProps {
  /** Stays visible. Its height is the minimum touch target's. */
  titleRow: ReactNode;
  /** Replaces `titleRow` as the header collapses. */
  collapsedTitle?: string;
  /** Scrolls away. It includes its own gap below `titleRow`. */
  content: ReactNode;
  /** Used until `content` has been measured. */
  estimatedContentHeight: number;
  hasWatermark?: boolean;
  /** Renders the scroll view behind the header. */
  children: (scrollProps: HeaderScrollProps) => ReactNode;
}

/** A screen whose header collapses to its title row, by transforms only. */
export function CollapsingHeader({
  titleRow,
  collapsedTitle,
  content,
  estimatedContentHeight,
  hasWatermark,
  children,
}: CollapsingHeaderProps): ReactElement {
  const collapsedHeight =
    useHeaderTopPadding() + size.minTouchTarget + size.screenMargin;
  const [contentHeight, setContentHeight] = useState(estimatedContentHeight);
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });
  const collapseOffset = useDerivedValue(() =>
    clamp(scrollOffset.value, 0, contentHeight),
  );
  const collapseProgress = useDerivedValue(
    () => collapseOffset.value / contentHeight,
  );
  const backgroundStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -collapseOffset.value }],
  }));
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: collapseOffset.value }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapseProgress.value ** 2,
    transform: [{ translateY: -collapseOffset.value }],
  }));

  return (
    <View style={styles.screen}>
      <Animated.View
        pointerEvents="box-none"
        style={[styles.headerLayer, backgroundStyle]}>
        <GradientHeader hasWatermark={hasWatermark} style={styles.passThrough}>
          <Animated.View pointerEvents="box-none" style={pinnedStyle}>
            {collapsedTitle === undefined ? (
              titleRow
            ) : (
              <TitleCrossfade
                title={collapsedTitle}
                progress={collapseProgress}>
                {titleRow}
              </TitleCrossfade>
            )}
            <View
              style={[styles.contentClip, styles.passThrough]}
              // A hidden screen can report a height of 0.
              onLayout={event =>
                setContentHeight(
                  event.nativeEvent.layout.height || contentHeight,
                )
              }>
              <Animated.View pointerEvents="box-none" style={contentStyle}>
                {content}
              </Animated.View>
            </View>
          </Animated.View>
        </GradientHeader>
      </Animated.View>
      {children({
        onScroll,
        collapsedHeight,
        expandedHeight: collapsedHeight + contentHeight,
      })}
    </View>
  );
}
