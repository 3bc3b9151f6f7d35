import { NativeModules, Platform } from 'react-native';
import * as keychain from 'react-native-keychain';
import { getAuthenticator } from './authenticator';

jest.mock('react-native-keychain', () => require('../../test/keychainMock'));

const PROMPT = { title: 'Unlock Hashpenny', cancel: 'Cancel' };

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

function getWriteOptions() {
  return keychain.setGenericPassword.mock.calls[0][2];
}

beforeEach(() => {
  jest.resetAllMocks();
  keychain.setGenericPassword.mockResolvedValue({ storage: 'keychain' });
  keychain.getGenericPassword.mockResolvedValue({ password: 'value' });
});

afterEach(() => jest.restoreAllMocks());

describe('hasEnrolledBiometrics', () => {
  it.each([
    ['FaceID', true],
    [null, false],
  ])('maps the biometry type %s to %s', async (type, expected) => {
    keychain.getSupportedBiometryType.mockResolvedValue(type);

    expect(await getAuthenticator().hasEnrolledBiometrics()).toBe(expected);
  });
});

describe('on iOS', () => {
  let authenticator;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    authenticator = getAuthenticator();
  });

  it('registers an item that only the enrolled biometrics can read', async () => {
    expect(await authenticator.registerBiometrics(PROMPT)).toBe('succeeded');

    expect(getWriteOptions()).toMatchObject({
      service: 'biometricCheck',
      accessControl: 'BiometryCurrentSet',
    });
    expect(keychain.getGenericPassword).toHaveBeenCalledWith({
      service: 'biometricCheck',
      authenticationPrompt: PROMPT,
    });
  });

  it('reports biometrics as unavailable when the item is missing', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await authenticator.promptBiometrics(PROMPT)).toBe('unavailable');
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_BIOMETRIC_LOCKOUT', 'failed'],
    ['E_INTERNAL_ERROR', 'failed'],
  ])('maps %s to %s', async (code, expected) => {
    keychain.getGenericPassword.mockRejectedValue(createNativeError(code));

    expect(await authenticator.promptBiometrics(PROMPT)).toBe(expected);
  });

  it('verifies the screen lock with an item that needs no biometrics', async () => {
    expect(await authenticator.promptScreenLock(PROMPT)).toBe('succeeded');

    expect(getWriteOptions()).toMatchObject({ accessControl: 'UserPresence' });
  });

  it('reports a missing screen lock as unavailable', async () => {
    keychain.setGenericPassword.mockRejectedValue(
      createNativeError('E_PASSCODE_NOT_SET'),
    );

    expect(await authenticator.promptScreenLock(PROMPT)).toBe('unavailable');
  });
});

describe('on Android', () => {
  let androidModule;
  let authenticator;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    androidModule = {
      createBiometricKey: jest.fn().mockResolvedValue(null),
      promptBiometrics: jest.fn().mockResolvedValue(null),
      promptScreenLock: jest.fn().mockResolvedValue(null),
    };
    NativeModules.NativeHashpennyAndroid = androidModule;
    authenticator = getAuthenticator();
  });

  it('registers a new key and prompts for it', async () => {
    expect(await authenticator.registerBiometrics(PROMPT)).toBe('succeeded');

    expect(androidModule.createBiometricKey).toHaveBeenCalledTimes(1);
    expect(androidModule.promptBiometrics).toHaveBeenCalledWith(
      PROMPT.title,
      PROMPT.cancel,
    );
  });

  it('does not replace the key when unlocking', async () => {
    expect(await authenticator.promptBiometrics(PROMPT)).toBe('succeeded');

    expect(androidModule.createBiometricKey).not.toHaveBeenCalled();
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_INVALIDATED', 'unavailable'],
    ['E_AUTH_ERROR', 'failed'],
  ])('maps %s to %s despite a readable keychain', async (code, expected) => {
    androidModule.promptBiometrics.mockRejectedValue(createNativeError(code));

    expect(await authenticator.promptBiometrics(PROMPT)).toBe(expected);
  });

  it('verifies the screen lock', async () => {
    expect(await authenticator.promptScreenLock(PROMPT)).toBe('succeeded');

    expect(androidModule.promptScreenLock).toHaveBeenCalledWith(PROMPT.title);
  });

  it('reports a missing screen lock as unavailable', async () => {
    androidModule.promptScreenLock.mockRejectedValue(
      createNativeError('E_PASSCODE_NOT_SET'),
    );

    expect(await authenticator.promptScreenLock(PROMPT)).toBe('unavailable');
  });
});
