import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { BudgetsScreen } from '../screens/Budgets/BudgetsScreen';
import { ExportCsvScreen } from '../screens/ExportCsv/ExportCsvScreen';
import { ImportCsvScreen } from '../screens/ImportCsv/ImportCsvScreen';
import { PasscodeScreen } from '../screens/Passcode/PasscodeScreen';
import { RecurringScreen } from '../screens/Recurring/RecurringScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { TagManagerScreen } from '../screens/TagManager/TagManagerScreen';
import { WidgetScreen } from '../screens/Widget/WidgetScreen';
import { useTheme } from '../styles/theme';
import { navigationRef } from './navigationRef';
import { renderScreenLayout } from './ScreenFocusProvider';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TagManager" component={TagManagerScreen} />
        <Stack.Screen name="Budgets" component={BudgetsScreen} />
        <Stack.Screen name="Recurring" component={RecurringScreen} />
        <Stack.Screen name="Passcode" component={PasscodeScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="ExportCsv" component={ExportCsvScreen} />
        <Stack.Screen name="ImportCsv" component={ImportCsvScreen} />
        <Stack.Screen name="Widget" component={WidgetScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
