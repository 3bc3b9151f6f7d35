import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useScreenMetrics, useTabBarLayout } from '../../styles/layout';
import type { TabParamList } from '../types';
import { AddButton } from './AddButton';
import { BottomFade } from './BottomFade';
import { useStyles } from './styles';
import { TabButton } from './TabButton';

/** VoiceOver has no trait for `tablist`. */
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useScreenMetrics();
  const { bottomOffset } = useTabBarLayout();

  function openTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        { paddingBottom: bottomOffset },
      ]}>
      <BottomFade bottomOffset={bottomOffset} />
      <View collapsable={false} accessibilityRole={BAR_ROLE} style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
      <AddButton
        usesSelectedDate={state.routes[state.index].name === 'Calendar'}
      />
    </View>
  );
}
