import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
} from '../platform/security';
import type { KeychainService } from './secureStorage';

/** A keychain item whose only purpose is the prompt that reading it shows. */
interface ProtectedItem {
  service: KeychainService;
  accessControl: ACCESS_CONTROL;
}

const BIOMETRIC_ITEM: ProtectedItem = {
  service: 'biometricCheck',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};

/** On these, BiometricPrompt rejects BIOMETRIC_STRONG | DEVICE_CREDENTIAL. */
const BIOMETRICS_ONLY_API_LEVELS = [28, 29];

function getScreenLockItem(): ProtectedItem {
  const isBiometricsOnly =
    Platform.OS === 'android' &&
    BIOMETRICS_ONLY_API_LEVELS.includes(Platform.Version);
  return {
    service: 'screenLockCheck',
    accessControl: isBiometricsOnly
      ? ACCESS_CONTROL.BIOMETRY_ANY
      : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  };
}

function mapKeychainError(error: { code?: string }): AuthenticationResult {
  switch (error.code) {
    case ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    case ERROR_CODE.AUTH_INVALIDATED:
      return 'unavailable';
    default:
      return 'failed';
  }
}

/** Android shows no prompt within 5 s of the phone's last authentication. */
async function readItem(
  item: ProtectedItem,
  authenticationPrompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  const credentials = await getGenericPassword({
    ...item,
    authenticationPrompt,
  });
  return credentials ? 'succeeded' : 'unavailable';
}

/** Shows one prompt: Android's for the write, or iOS's for the read. */
async function createAndReadItem(
  item: ProtectedItem,
  authenticationPrompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  // A write alone would reuse an invalidated Android key.
  await resetGenericPassword({ service: item.service });
  await setGenericPassword(item.service, item.service, {
    ...item,
    authenticationPrompt,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without it, Android may select a storage that needs no authentication.
    storage: STORAGE_TYPE.AES_GCM,
  });
  return readItem(item, authenticationPrompt);
}

export const authenticator: Authenticator = {
  hasEnrolledBiometrics: () =>
    getSupportedBiometryType().then(Boolean, () => false),

  registerBiometrics: prompt =>
    createAndReadItem(BIOMETRIC_ITEM, prompt).catch(mapKeychainError),

  promptBiometrics: prompt =>
    readItem(BIOMETRIC_ITEM, prompt).catch(mapKeychainError),

  async promptScreenLock(prompt) {
    const result = await createAndReadItem(getScreenLockItem(), prompt).catch(
      mapKeychainError,
    );
    if (result !== 'failed') {
      return result;
    }
    // Checked last, because it is always false below Android API level 30.
    const hasScreenLock = await isPasscodeAuthAvailable().catch(() => true);
    return hasScreenLock ? 'failed' : 'unavailable';
  },
};
