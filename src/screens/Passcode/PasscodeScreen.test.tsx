import { screen, waitFor } from '@testing-library/react-native';
import { createTestContext } from '../../../test/createTestContext';
import {
  enterPasscode,
  renderUnlockedApp,
  simulateBackground,
  TEST_PASSCODE,
  WRONG_PASSCODE,
} from '../../../test/passcode';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getSettings, updateSettings } from '../../database/settings';
import { verifyPasscode } from '../../services/lock/passcode';

async function pressLockSwitch() {
  await pressControl('Settings', 'tab');
  await pressControl('Lock', 'switch');
}

async function enableLock(biometricResult = 'succeeded') {
  const context = await createTestContext();
  context.platform.authenticator.biometricResult = biometricResult;
  await renderApp({ context });
  await pressLockSwitch();
  await enterPasscode(TEST_PASSCODE);
  await enterPasscode(TEST_PASSCODE);
  await screen.findByText('The lock is on');
  return context;
}

function waitForSettings(database, expectedSettings) {
  return waitFor(async () =>
    expect(await getSettings(database)).toMatchObject(expectedSettings),
  );
}

describe('turning the lock on', () => {
  it('warns that a forgotten passcode cannot be recovered', async () => {
    await renderApp();

    await pressLockSwitch();

    expect(screen.getByText(/cannot be recovered/)).toBeOnTheScreen();
  });

  it('returns to Settings with the switch on', async () => {
    await enableLock();

    await pressControl('Done');

    expect(await screen.findByRole('switch', { name: 'Lock' })).toBeChecked();
  });

  it('starts over when the repeated passcode differs', async () => {
    const { database } = await renderApp();
    await pressLockSwitch();

    await enterPasscode(TEST_PASSCODE);
    await enterPasscode(WRONG_PASSCODE);

    expect(await screen.findByText(/did not match/)).toBeOnTheScreen();
    expect((await getSettings(database)).lockEnabled).toBe(false);
  });

  it('reports a keychain write that failed', async () => {
    const { platform } = await renderApp();
    platform.secureStorage.setSecret = () => Promise.reject(new Error('I/O'));
    await pressLockSwitch();

    await enterPasscode(TEST_PASSCODE);
    await enterPasscode(TEST_PASSCODE);

    expect(
      await screen.findByText('Could not save the passcode'),
    ).toBeOnTheScreen();
  });

  it.each([
    [/^Show amounts on widget/, 'showWidgetAmounts'],
    [/^Unlock with biometrics/, 'biometricEnabled'],
  ])('offers %s', async (name, settingName) => {
    const { database } = await enableLock();

    await pressControl(name, 'switch');

    await waitForSettings(database, { [settingName]: true });
  });

  it('leaves biometrics off when their prompt fails', async () => {
    const { database } = await enableLock('failed');

    await pressControl('Unlock with biometrics', 'switch');

    await screen.findByText('Biometrics did not work. Try again');
    expect((await getSettings(database)).biometricEnabled).toBe(false);
  });

  it('does not offer biometrics when none are enrolled', async () => {
    await enableLock('notEnrolled');

    await pressControl('Done');

    await screen.findByText('Change passcode');
    expect(screen.queryByText('Unlock with biometrics')).toBeNull();
  });
});

describe('changing the passcode', () => {
  it('takes the current passcode, then stores the new one', async () => {
    const context = await renderUnlockedApp();
    await pressControl('Settings', 'tab');
    await pressControl('Change passcode');

    await enterPasscode(TEST_PASSCODE);
    await enterPasscode('0007');
    await enterPasscode('0007');

    await screen.findByText('Passcode changed');
    expect(await verifyPasscode(context, '0007')).toEqual({
      status: 'correct',
    });
  });
});

describe('turning the lock off', () => {
  it('takes the passcode, then disables the app switcher cover', async () => {
    const { platform } = await renderUnlockedApp();
    await pressLockSwitch();

    await enterPasscode(TEST_PASSCODE);

    await screen.findByRole('switch', { name: 'Lock', checked: false });
    expect(platform.appSwitcherCover.isEnabled).toBe(false);
  });

  it('keeps the lock on after a wrong passcode', async () => {
    const { database } = await renderUnlockedApp();
    await pressLockSwitch();

    await enterPasscode(WRONG_PASSCODE);

    await screen.findByText(/^Wrong passcode/);
    expect((await getSettings(database)).lockEnabled).toBe(true);
  });

  it('shares its lockout with the lock screen', async () => {
    const { database, platform } = await renderUnlockedApp();
    await updateSettings(database, { failedAttempts: 3 });
    await pressLockSwitch();
    await enterPasscode(WRONG_PASSCODE);
    await screen.findByText('Wrong passcode. 1 try left');

    await simulateBackground(platform, 61_000);
    await enterPasscode(WRONG_PASSCODE);

    expect(await screen.findByText('Too many attempts')).toBeOnTheScreen();
  });

  it('stays locked out when the screen is opened again', async () => {
    const { database } = await renderUnlockedApp();
    await updateSettings(database, { failedAttempts: 4 });
    await pressLockSwitch();
    await enterPasscode(WRONG_PASSCODE);
    await screen.findByText('Too many attempts');

    await pressControl('Close');
    await pressControl('Lock', 'switch');

    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });
});
