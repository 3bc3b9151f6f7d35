import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createLockedContext,
  enterPasscode,
  renderLockedApp,
  simulateBackground,
  TEST_PASSCODE,
  WRONG_PASSCODE,
} from '../../../test/passcode';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getSettings } from '../../database/settings';

const BIOMETRICS_KEY = { name: 'Unlock with biometrics' };

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home' });
}

async function renderLockedOutApp() {
  const context = await renderLockedApp({ failedAttempts: 4 });
  await enterPasscode(WRONG_PASSCODE);
  await screen.findByText('Too many attempts');
  return context;
}

async function renderWithBiometrics(biometricResult, settings = {}) {
  const context = await createLockedContext({
    biometricEnabled: true,
    ...settings,
  });
  context.platform.authenticator.biometricResult = biometricResult;
  return renderApp({ context });
}

describe('passcode entry', () => {
  it('shows the remaining attempts after a wrong passcode', async () => {
    await renderLockedApp();

    await enterPasscode(WRONG_PASSCODE);

    expect(
      await screen.findByText('Wrong passcode. 4 tries left'),
    ).toBeOnTheScreen();
  });

  it('unlocks after a digit is corrected with Backspace', async () => {
    await renderLockedApp();

    await enterPasscode(['1', '9', 'Backspace', '2', '3', '4']);

    expect(await findHomeTab()).toBeSelected();
  });

  it('shrinks the keypad to make room for large text', async () => {
    await renderApp({ context: await createLockedContext(), fontScale: 2 });

    expect(screen.getByRole('button', { name: '0' })).toHaveStyle({
      width: 64,
    });
  });
});

describe('a lockout', () => {
  it('ends after 30 s', async () => {
    const { platform } = await renderLockedOutApp();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

    platform.clock.advanceTime(30_000);
    await enterPasscode(TEST_PASSCODE);

    expect(await findHomeTab()).toBeSelected();
  });

  it('is not shortened by a change of the wall clock', async () => {
    const { platform } = await renderLockedOutApp();

    platform.clock.setNow(new Date('2030-01-01'));
    platform.clock.advanceTime(11_000);

    expect(await screen.findByText(/^Try again in 1\d s/)).toBeOnTheScreen();
  });

  it('starts again at a cold start', async () => {
    const context = await renderLockedOutApp();
    screen.unmount();
    context.platform.clock.advanceTime(29_000);

    await renderApp({ context });

    expect(screen.getByText(/^Try again in (30|2\d) s/)).toBeOnTheScreen();
  });

  it('is removed from the settings when it ends', async () => {
    const { database, platform } = await renderLockedOutApp();

    platform.clock.advanceTime(30_000);

    await waitFor(async () =>
      expect((await getSettings(database)).lockoutUntil).toBeNull(),
    );
  });
});

describe('biometrics', () => {
  it('unlock without a tap and reset the failed attempts', async () => {
    const { database } = await renderWithBiometrics('succeeded', {
      failedAttempts: 3,
    });

    expect(await findHomeTab()).toBeSelected();
    expect((await getSettings(database)).failedAttempts).toBe(0);
  });

  it('fall back to the passcode after a failure', async () => {
    await renderWithBiometrics('failed');
    await screen.findByText('Biometrics did not work');

    await enterPasscode(TEST_PASSCODE);

    expect(await findHomeTab()).toBeSelected();
  });

  it('can be retried with their key', async () => {
    const { platform } = await renderWithBiometrics('failed');
    await screen.findByText('Biometrics did not work');
    platform.authenticator.biometricResult = 'succeeded';

    await pressControl(BIOMETRICS_KEY.name);

    expect(await findHomeTab()).toBeSelected();
  });

  it('do not prompt again when the prompt made the app inactive', async () => {
    const { platform } = await renderWithBiometrics('failed');
    await screen.findByText('Biometrics did not work');

    await act(async () => platform.lifecycle.setState('inactive'));
    await act(async () => platform.lifecycle.setState('active'));

    expect(platform.authenticator.biometricPromptCount).toBe(1);
  });

  it('prompt again after another 60 s in the background', async () => {
    const { platform } = await renderWithBiometrics('failed');
    await screen.findByText('Biometrics did not work');
    platform.authenticator.biometricResult = 'succeeded';

    await simulateBackground(platform, 61_000);

    expect(await findHomeTab()).toBeSelected();
  });

  it('are disabled during a lockout', async () => {
    const { platform } = await renderWithBiometrics('succeeded', {
      failedAttempts: 5,
      lockoutUntil: '2026-10-22T00:00:00.000Z',
    });

    expect(await screen.findByRole('button', BIOMETRICS_KEY)).toBeDisabled();
    expect(platform.authenticator.biometricPromptCount).toBe(0);
  });

  it('do not prompt when none are enrolled', async () => {
    const { platform } = await renderWithBiometrics('notEnrolled');

    await enterPasscode(TEST_PASSCODE);
    await findHomeTab();

    expect(platform.authenticator.biometricPromptCount).toBe(0);
  });

  it('turn off when the phone has invalidated their registration', async () => {
    const { database } = await renderWithBiometrics('unavailable');

    await screen.findByText(/^Biometrics have changed/);

    expect((await getSettings(database)).biometricEnabled).toBe(false);
  });
});
