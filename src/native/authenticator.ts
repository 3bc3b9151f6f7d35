import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  setGenericPassword,
} from 'react-native-keychain';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
} from '../platform/security';
import type { KeychainService } from './secureStorage';
import { getAndroidModule } from './specs/NativeHashpennyAndroid';

function hasEnrolledBiometrics(): Promise<boolean> {
  return getSupportedBiometryType().then(Boolean, () => false);
}

function mapPromptError(error: { code?: string }): AuthenticationResult {
  switch (error.code) {
    case ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    case ERROR_CODE.AUTH_INVALIDATED:
    case ERROR_CODE.PASSCODE_NOT_SET:
      return 'unavailable';
    default:
      return 'failed';
  }
}

/** The item's only purpose is the prompt that reading it shows. */
function readItem(
  service: KeychainService,
  authenticationPrompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  return getGenericPassword({ service, authenticationPrompt }).then(
    credentials => (credentials ? 'succeeded' : 'unavailable'),
    mapPromptError,
  );
}

function createAndReadItem(
  service: KeychainService,
  accessControl: ACCESS_CONTROL,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  return setGenericPassword(service, service, {
    service,
    accessControl,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  }).then(() => readItem(service, prompt), mapPromptError);
}

const iosAuthenticator: Authenticator = {
  hasEnrolledBiometrics,

  registerBiometrics: prompt =>
    createAndReadItem(
      'biometricCheck',
      ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      prompt,
    ),

  promptBiometrics: prompt => readItem('biometricCheck', prompt),

  promptScreenLock: prompt =>
    createAndReadItem('screenLockCheck', ACCESS_CONTROL.USER_PRESENCE, prompt),
};

/**
 * On Android, react-native-keychain reads a protected item without a prompt
 * for 5 s after any unlock of the phone, including one with the phone's PIN.
 */
const androidAuthenticator: Authenticator = {
  hasEnrolledBiometrics,

  registerBiometrics: prompt =>
    getAndroidModule()
      .createBiometricKey()
      .then(
        () => androidAuthenticator.promptBiometrics(prompt),
        mapPromptError,
      ),

  promptBiometrics: ({ title, cancel }) =>
    getAndroidModule()
      .promptBiometrics(title, cancel)
      .then(() => 'succeeded', mapPromptError),

  promptScreenLock: ({ title }) =>
    getAndroidModule()
      .promptScreenLock(title)
      .then(() => 'succeeded', mapPromptError),
};

export function getAuthenticator(): Authenticator {
  return Platform.OS === 'android' ? androidAuthenticator : iosAuthenticator;
}
