import { screen } from '@testing-library/react-native';
import {
  createLockedContext,
  enterPasscode,
  simulateBackground,
} from '../../../test/passcode';
import { pressControl, renderApp } from '../../../test/renderApp';

async function renderWithoutHash(screenLockResult) {
  const context = await createLockedContext();
  await context.platform.secureStorage.clearSecrets();
  context.platform.authenticator.screenLockResult = screenLockResult;
  return renderApp({ context });
}

describe('the lock without a readable passcode hash', () => {
  it('takes the screen lock and a new passcode, which then unlocks', async () => {
    const { platform } = await renderWithoutHash('succeeded');

    await pressControl('Use screen lock');
    await enterPasscode('5678');
    await enterPasscode('5678');
    await screen.findByRole('tab', { name: 'Home' });
    await simulateBackground(platform, 61_000);
    await enterPasscode('5678');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('stays locked on a keychain error, also with biometrics on', async () => {
    const context = await createLockedContext({ biometricEnabled: true });
    context.platform.secureStorage.getSecret = () =>
      Promise.reject(new Error('E_STORAGE_ACCESS_ERROR'));

    await renderApp({ context });

    expect(await screen.findByText('Confirm it is you')).toBeOnTheScreen();
    expect(context.platform.authenticator.biometricPromptCount).toBe(0);
  });

  it.each([
    ['failed', /^The screen lock was not confirmed/],
    ['unavailable', /^Set a screen lock/],
  ])('stays locked when the screen lock is %s', async (result, message) => {
    await renderWithoutHash(result);

    await pressControl('Use screen lock');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Set a passcode')).toBeNull();
  });

  it('asks for the screen lock again after 60 s in the background', async () => {
    const { platform } = await renderWithoutHash('succeeded');
    await pressControl('Use screen lock');
    await screen.findByText('Set a passcode');

    await simulateBackground(platform, 61_000);

    expect(await screen.findByText('Confirm it is you')).toBeOnTheScreen();
  });
});
