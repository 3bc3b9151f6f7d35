import { act, screen } from '@testing-library/react-native';
import { updateSettings } from '../src/database/settings';
import { setPasscode } from '../src/services/lock/passcode';
import { createTestContext } from './createTestContext';
import { pressControl, renderApp } from './renderApp';

export const TEST_PASSCODE = '1234';
export const WRONG_PASSCODE = '9999';

/** Returns a test context with the lock on and `settings` applied. */
export async function createLockedContext(settings = {}) {
  const context = await createTestContext();
  await setPasscode(context, TEST_PASSCODE);
  await updateSettings(context.database, settings);
  return context;
}

export async function renderLockedApp(settings = {}) {
  return renderApp({ context: await createLockedContext(settings) });
}

export async function enterPasscode(passcode) {
  await screen.findByRole('img', { name: '0 of 4 digits entered' });
  for (const digit of passcode) {
    await pressControl(digit);
  }
}

/** Starts the app with the lock on, and unlocks it. */
export async function renderUnlockedApp() {
  const context = await renderLockedApp();
  await enterPasscode(TEST_PASSCODE);
  await screen.findByRole('tab', { name: 'Home' });
  return context;
}

export async function simulateBackground(platform, durationMs) {
  await act(async () => platform.simulateBackground(durationMs));
}
