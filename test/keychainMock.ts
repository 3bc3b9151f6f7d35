/** The exports of react-native-keychain that the adapters use. */
export const getGenericPassword = jest.fn();
export const setGenericPassword = jest.fn();
export const resetGenericPassword = jest.fn();
export const getSupportedBiometryType = jest.fn();
export const isPasscodeAuthAvailable = jest.fn();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly',
};

export const ACCESS_CONTROL = {
  BIOMETRY_ANY: 'BiometryAny',
  BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  BIOMETRY_CURRENT_SET: 'BiometryCurrentSet',
};

export const ERROR_CODE = {
  AUTH_CANCELED: 'E_AUTH_CANCELED',
  AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
};

export const STORAGE_TYPE = {
  AES_GCM: 'KeystoreAESGCM',
  AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
};
