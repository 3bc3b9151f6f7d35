import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTabBarLayout } from '../../styles/layout';
import { DataSection } from './DataSection';
import { GeneralSection } from './GeneralSection';
import { SecuritySection } from './SecuritySection';
import { SettingsHeader } from './SettingsHeader';
import { useStyles } from './styles';

export function SettingsScreen(): ReactElement {
  const styles = useStyles();
  const { listBottomPadding } = useTabBarLayout();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: listBottomPadding }}>
      <SettingsHeader />
      <View style={styles.sections}>
        <SecuritySection />
        <DataSection />
        <GeneralSection />
      </View>
    </ScrollView>
  );
}
