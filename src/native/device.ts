import {
  AppState,
  BackHandler,
  Linking,
  type AppStateStatus,
} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type {
  Device,
  Lifecycle,
  LifecycleState,
  Links,
} from '../platform/device';

export const device: Device = {
  appVersion: getVersion(),
  getLocale: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    countryCode: getCountry(),
    currencyCodes: getCurrencies(),
  }),
  triggerHaptic: () => HapticFeedback.trigger('impactLight'),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
  exitApp: () => BackHandler.exitApp(),
  addBackListener(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      listener,
    );
    return () => subscription.remove();
  },
};

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: Lifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  addListener(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openUrl: url => Linking.openURL(url),
  addListener(listener) {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
};
