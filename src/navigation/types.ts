import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Ranking: undefined;
  Search: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TagManager: undefined;
  Budgets: undefined;
  Recurring: undefined;
  Passcode: { mode: 'enable' | 'change' | 'disable' };
  Backup: undefined;
  Restore: undefined;
  ExportCsv: undefined;
  ImportCsv: undefined;
  Widget: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
