import { Platform } from 'react-native';
import * as keychain from 'react-native-keychain';
import { authenticator } from './authenticator';

jest.mock('react-native-keychain', () => require('../../test/keychainMock'));

const PROMPT = { title: 'Unlock Hashpenny', cancel: 'Cancel' };

function createKeychainError(code) {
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

    expect(await authenticator.hasEnrolledBiometrics()).toBe(expected);
  });
});

describe('registerBiometrics', () => {
  it('writes an item that only the enrolled biometrics can read', async () => {
    expect(await authenticator.registerBiometrics(PROMPT)).toBe('succeeded');

    expect(getWriteOptions()).toMatchObject({
      accessControl: 'BiometryCurrentSet',
      storage: 'KeystoreAESGCM',
      authenticationPrompt: PROMPT,
    });
  });

  it.each(['setGenericPassword', 'getGenericPassword'])(
    'is cancelled from the prompt of %s',
    async method => {
      keychain[method].mockRejectedValue(
        createKeychainError('E_AUTH_CANCELED'),
      );

      expect(await authenticator.registerBiometrics(PROMPT)).toBe('cancelled');
    },
  );
});

describe('promptBiometrics', () => {
  it('succeeds when the item is read', async () => {
    expect(await authenticator.promptBiometrics(PROMPT)).toBe('succeeded');
  });

  it('is unavailable when the read finds no item', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await authenticator.promptBiometrics(PROMPT)).toBe('unavailable');
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_INVALIDATED', 'unavailable'],
    ['E_BIOMETRIC_LOCKOUT', 'failed'],
    ['E_INTERNAL_ERROR', 'failed'],
  ])('maps %s to %s', async (code, expected) => {
    keychain.getGenericPassword.mockRejectedValue(createKeychainError(code));

    expect(await authenticator.promptBiometrics(PROMPT)).toBe(expected);
  });
});

describe('promptScreenLock', () => {
  it.each([
    ['ios', '18.0', 'BiometryAnyOrDevicePasscode'],
    ['android', 29, 'BiometryAny'],
    ['android', 30, 'BiometryAnyOrDevicePasscode'],
  ])('on %s %s uses %s', async (system, version, accessControl) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(await authenticator.promptScreenLock(PROMPT)).toBe('succeeded');

    expect(getWriteOptions()).toMatchObject({ accessControl });
  });

  it.each([
    ['E_PASSCODE_NOT_SET', 'unavailable', false],
    ['E_AUTH_ERROR', 'failed', true],
  ])('maps %s to %s', async (code, expected, hasScreenLock) => {
    keychain.setGenericPassword.mockRejectedValue(createKeychainError(code));
    keychain.isPasscodeAuthAvailable.mockResolvedValue(hasScreenLock);

    expect(await authenticator.promptScreenLock(PROMPT)).toBe(expected);
  });
});
