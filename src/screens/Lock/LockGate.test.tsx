import { act, screen, userEvent } from '@testing-library/react-native';
import {
  enterPasscode,
  renderLockedApp,
  renderUnlockedApp,
  simulateBackground,
  TEST_PASSCODE,
} from '../../../test/passcode';
import { pressControl, renderApp } from '../../../test/renderApp';

const LOCKED_TEXT = 'Hashpenny is locked';

async function openAppearanceSheet() {
  await pressControl('Settings', 'tab');
  await pressControl(/^Appearance/);
}

describe('a cold start with the lock on', () => {
  it('mounts no screen behind the lock', async () => {
    await renderLockedApp();

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
    expect(
      screen.queryByText('Home', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('enables the app switcher cover', async () => {
    const { platform } = await renderLockedApp();

    expect(platform.appSwitcherCover.isEnabled).toBe(true);
  });

  it('suspends the file dialogs until the unlock', async () => {
    const { platform } = await renderLockedApp();
    expect(platform.fileDialogs.isSuspended).toBe(true);

    await enterPasscode(TEST_PASSCODE);

    await screen.findByRole('tab', { name: 'Home' });
    expect(platform.fileDialogs.isSuspended).toBe(false);
  });
});

describe('leaving the app', () => {
  it('covers the screens before it is known whether they lock', async () => {
    const { platform } = await renderUnlockedApp();

    await act(async () => platform.lifecycle.setState('background'));

    expect(screen.getByTestId('backgroundCover')).toBeOnTheScreen();
  });

  it('neither locks nor stays covered after 59 s', async () => {
    const { platform } = await renderUnlockedApp();

    await simulateBackground(platform, 59_000);

    expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
    expect(screen.queryByTestId('backgroundCover')).toBeNull();
  });

  it('locks after 60 s and hides the screens', async () => {
    const { platform } = await renderUnlockedApp();

    await simulateBackground(platform, 60_000);

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  it('locks although the wall clock was set back', async () => {
    const { clock, lifecycle } = (await renderUnlockedApp()).platform;
    const startTime = clock.getNow();

    await act(async () => {
      lifecycle.setState('background');
      clock.advanceTime(61_000);
      clock.setNow(startTime);
      lifecycle.setState('active');
    });

    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  it('does not count time in the inactive state', async () => {
    const { clock, lifecycle } = (await renderUnlockedApp()).platform;

    await act(async () => {
      lifecycle.setState('inactive');
      clock.advanceTime(61_000);
      lifecycle.setState('active');
    });

    expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
  });

  it('never locks with the lock off', async () => {
    const { platform } = await renderApp();

    await simulateBackground(platform, 61_000);

    expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
  });
});

describe('a relock', () => {
  it('makes Back exit the app without reaching the hidden screens', async () => {
    const { platform } = await renderUnlockedApp();
    const navigatorListener = jest.fn();
    platform.device.addBackListener(navigatorListener);
    await simulateBackground(platform, 61_000);

    platform.device.pressBack();

    expect(platform.device.hasExited).toBe(true);
    expect(navigatorListener).not.toHaveBeenCalled();
  });

  it('leads to Home with sheets closed', async () => {
    const { platform } = await renderUnlockedApp();
    await openAppearanceSheet();
    await simulateBackground(platform, 61_000);

    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
  });

  it('hides the screens behind an open draft', async () => {
    const { platform } = await renderUnlockedApp();
    await pressControl('Settings', 'tab');
    const heading = await screen.findByText('Security');
    await pressControl('Add entry');

    await simulateBackground(platform, 61_000);

    expect(heading).toBeOnTheScreen();
    expect(heading).not.toBeVisible();
  });

  it('hides an open draft and returns to it', async () => {
    const { platform } = await renderUnlockedApp();
    await pressControl('Settings', 'tab');
    await pressControl('Add entry');
    await userEvent.setup().paste(await screen.findByLabelText('Note'), 'Rent');

    await simulateBackground(platform, 61_000);
    expect(screen.queryByDisplayValue('Rent')).toBeNull();
    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByDisplayValue('Rent')).toBeOnTheScreen();
  });

  it('returns to the screen whose file pick ended before the return', async () => {
    const { platform } = await renderUnlockedApp();
    platform.fileDialogs.pickFile = async () => {
      act(() => platform.lifecycle.setState('background'));
      return null;
    };
    await pressControl('Settings', 'tab');
    await pressControl('Restore');
    await pressControl('Choose file');

    await simulateBackground(platform, 61_000);
    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByText('Choose file')).toBeOnTheScreen();
  });
});
