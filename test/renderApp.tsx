import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createTestContext } from './createTestContext';

/**
 * Starts the whole app on real SQLite. Takes the options of
 * `createTestContext`, or an existing `context` to simulate a cold start.
 */
export async function renderApp({
  context = undefined,
  width = 390,
  height = 844,
  fontScale = 1,
  ...contextOptions
} = {}) {
  const testContext = context ?? (await createTestContext(contextOptions));
  const { platform } = testContext;
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width, height });

  platform.device.isSplashScreenVisible = true;
  render(<App platform={platform} />);
  await waitFor(() =>
    expect(platform.device.isSplashScreenVisible).toBe(false),
  );
  return testContext;
}

/** Waits for the control with this accessible `name`, then presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.setup().press(await screen.findByRole(role, { name }));
}

export async function navigateTo(routeName, parameters = undefined) {
  await act(async () => navigationRef.navigate(routeName, parameters));
}
