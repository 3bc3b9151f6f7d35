import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTabBarLayout } from '../../styles/layout';
import { styles } from './styles';

/** Scrolls a tab's content between the screen margins, clear of the tab bar. */
export function TabScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const paddingBottom = useTabBarLayout().listBottomPadding;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}
