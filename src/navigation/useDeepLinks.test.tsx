import { act, screen } from '@testing-library/react-native';
import { buildBook, buildEntry, TEST_BOOK } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import {
  enterPasscode,
  simulateBackground,
  TEST_PASSCODE,
} from '../../test/passcode';
import { readWidget } from '../../test/readWidget';
import { navigateTo, pressControl, renderApp } from '../../test/renderApp';
import { getSettings, updateSettings } from '../database/settings';
import { setPasscode } from '../services/lock/passcode';
import { WIDGET_URLS } from '../services/widget/widgetUrls';
import { navigationRef } from './navigationRef';

const { homeUrl, addEntryUrl } = WIDGET_URLS;
const TRIP_BOOK = buildBook({ currency: 'EUR' });
const TRIP_ENTRY = buildEntry({ bookId: TRIP_BOOK.id, note: 'Ferry' });

/** Starts on the Household book, with the widget set to the Trip book. */
async function startApp({ initialUrl = null, isLockEnabled = false } = {}) {
  const context = await createTestContext({
    books: [TEST_BOOK, TRIP_BOOK],
    entries: [TRIP_ENTRY],
  });
  await updateSettings(context.database, {
    currentBookId: TEST_BOOK.id,
    widgetBookId: TRIP_BOOK.id,
  });
  if (isLockEnabled) {
    await setPasscode(context, TEST_PASSCODE);
  }
  context.platform.links.initialUrl = initialUrl;
  return renderApp({ context });
}

async function startAppWithDraft() {
  const context = await startApp();
  await pressControl('Settings', 'tab');
  await pressControl('Add entry');
  await pressControl('7');
  return context;
}

/** Both systems deliver the URL before the app becomes active. */
async function returnWithUrl(platform, url, backgroundMs = 1000) {
  await act(async () => platform.lifecycle.setState('background'));
  platform.clock.advanceTime(backgroundMs);
  await act(async () => platform.links.receiveUrl(url));
  await act(async () => platform.lifecycle.setState('active'));
}

describe('a widget tap', () => {
  it('opens Home on this month of the widget book', async () => {
    const { platform } = await startApp();
    await pressControl('Previous month');
    await navigateTo('About');

    await returnWithUrl(platform, homeUrl);

    expect(await screen.findByText('Ferry')).toBeOnTheScreen();
    expect(navigationRef.getRootState().routes).toHaveLength(1);
  });

  it('resumes an open editor', async () => {
    const { database, platform } = await startAppWithDraft();

    await returnWithUrl(platform, homeUrl);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('−$7');
    expect((await getSettings(database)).currentBookId).toBe(TEST_BOOK.id);
  });
});

describe('the add button of the widget', () => {
  it('opens the editor on the widget book at a cold start', async () => {
    const { platform } = await startApp({ initialUrl: addEntryUrl });

    await pressControl('5');
    await pressControl('Save');

    await screen.findAllByText('−€15.00');
    expect(readWidget(platform).balance).toBe('−€15.00');
  });

  it('replaces an editor that is open on another book', async () => {
    const { platform } = await startAppWithDraft();

    await returnWithUrl(platform, addEntryUrl);
    await pressControl('5');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('−€5');
  });

  it('waits for the unlock at a cold start', async () => {
    await startApp({ initialUrl: addEntryUrl, isLockEnabled: true });
    await screen.findByText('Enter passcode');
    expect(
      screen.queryByText(/New entry|€/, { includeHiddenElements: true }),
    ).toBeNull();

    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByLabelText('New entry')).toBeOnTheScreen();
  });

  it('waits for the unlock after 61 s in the background', async () => {
    const { database, platform } = await startApp({ isLockEnabled: true });
    await enterPasscode(TEST_PASSCODE);
    await screen.findByText('No entries this month');

    await returnWithUrl(platform, addEntryUrl, 61_000);
    await screen.findByText('Enter passcode');
    expect((await getSettings(database)).currentBookId).toBe(TEST_BOOK.id);
    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByLabelText('New entry')).toBeOnTheScreen();
  });

  it('is not replayed by a later unlock', async () => {
    const { platform } = await startApp({
      initialUrl: addEntryUrl,
      isLockEnabled: true,
    });
    await enterPasscode(TEST_PASSCODE);
    await pressControl('Close');
    await screen.findByText('Ferry');

    await simulateBackground(platform, 61_000);
    await enterPasscode(TEST_PASSCODE);

    await screen.findByText('Ferry');
    expect(screen.queryByLabelText('New entry')).toBeNull();
  });
});

it.each(['db-key://2/token?code=abc', 'hashpenny://widget/unknown'])(
  'ignores %s',
  async url => {
    const { platform } = await startApp();
    await navigateTo('About');

    await returnWithUrl(platform, url);

    expect(navigationRef.getCurrentRoute().name).toBe('About');
  },
);
