import { createTestContext } from '../../../test/createTestContext';
import { failStatements } from '../../../test/failStatements';
import {
  createLockedContext,
  TEST_PASSCODE,
  WRONG_PASSCODE,
} from '../../../test/passcode';
import { getSettings } from '../../database/settings';
import { disableLock, setPasscode, verifyPasscode } from './passcode';
import { loadPasscodeHash } from './passcodeHash';

describe('setPasscode', () => {
  it('stores a different digest for the same passcode each time', async () => {
    const context = await createLockedContext();
    const firstHash = await loadPasscodeHash(context.platform.secureStorage);

    await setPasscode(context, TEST_PASSCODE);

    const secondHash = await loadPasscodeHash(context.platform.secureStorage);
    expect(secondHash.digest).not.toBe(firstHash.digest);
  });

  it('leaves the lock off when the keychain write fails', async () => {
    const context = await createTestContext();
    context.platform.secureStorage.setSecret = () =>
      Promise.reject(new Error('E_STORAGE_ACCESS_ERROR'));

    await expect(setPasscode(context, TEST_PASSCODE)).rejects.toThrow();

    expect((await getSettings(context.database)).lockEnabled).toBe(false);
  });
});

describe('verifyPasscode', () => {
  it('locks out at every fifth consecutive wrong passcode', async () => {
    const context = await createLockedContext();
    const lockoutAttempts = [];

    for (let attempt = 1; attempt <= 11; attempt++) {
      const { status } = await verifyPasscode(context, WRONG_PASSCODE);
      if (status === 'lockedOut') {
        lockoutAttempts.push(attempt);
      }
    }

    expect(lockoutAttempts).toEqual([5, 10]);
  });

  it('clears the count and the lockout when the fifth attempt is correct', async () => {
    const context = await createLockedContext({ failedAttempts: 4 });

    const result = await verifyPasscode(context, TEST_PASSCODE);

    expect(result).toEqual({ status: 'correct' });
    expect(await getSettings(context.database)).toMatchObject({
      failedAttempts: 0,
      lockoutUntil: null,
    });
  });

  it('gives no result when the attempt cannot be stored', async () => {
    const context = await createLockedContext();
    failStatements(context.connection, /INTO setting/);

    await expect(verifyPasscode(context, TEST_PASSCODE)).rejects.toThrow(
      'injected failure',
    );
  });

  it('counts no attempt when the hash is malformed', async () => {
    const context = await createLockedContext();
    await context.platform.secureStorage.setSecret('passcodeHash', '{}');

    await expect(verifyPasscode(context, TEST_PASSCODE)).rejects.toThrow(
      'passcodeHash is missing or unreadable',
    );
    expect((await getSettings(context.database)).failedAttempts).toBe(0);
  });
});

describe('disableLock', () => {
  it('resets the options that depend on the lock', async () => {
    const context = await createLockedContext({
      biometricEnabled: true,
      showWidgetAmounts: true,
    });

    await disableLock(context);

    expect(await getSettings(context.database)).toMatchObject({
      lockEnabled: false,
      biometricEnabled: false,
      showWidgetAmounts: false,
    });
  });

  it('keeps the hash when the setting cannot be written', async () => {
    const context = await createLockedContext();
    failStatements(context.connection, /INTO setting/);

    await expect(disableLock(context)).rejects.toThrow('injected failure');

    expect(
      await loadPasscodeHash(context.platform.secureStorage),
    ).not.toBeNull();
  });
});
