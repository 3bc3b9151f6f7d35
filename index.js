// Hermes lacks crypto.getRandomValues and Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/native/createNativePlatform';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
