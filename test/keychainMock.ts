/** The exports of react-native-keychain that the adapters use. */
export const getGenericPassword = jest.fn();
export const setGenericPassword = jest.fn();
export const resetGenericPassword = jest.fn();
export const getSupportedBiometryType = jest.fn();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly',
};

export const ACCESS_CONTROL = {
  BIOMETRY_CURRENT_SET: 'BiometryCurrentSet',
  USER_PRESENCE: 'UserPresence',
};

export const ERROR_CODE = {
  AUTH_CANCELED: 'E_AUTH_CANCELED',
  AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
  PASSCODE_NOT_SET: 'E_PASSCODE_NOT_SET',
};

export const STORAGE_TYPE = {
  AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
};
