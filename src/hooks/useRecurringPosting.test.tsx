import { act, screen, waitFor } from '@testing-library/react-native';
import { buildBackupJson, zipBackupJson } from '../../test/backupFiles';
import { TEST_TODAY } from '../../test/builders';
import { failStatements } from '../../test/failStatements';
import {
  buildRule,
  createPlanContext,
  listEntryDates,
  setClockDate,
} from '../../test/plans';
import { readWidget } from '../../test/readWidget';
import { navigateTo, pressControl, renderApp } from '../../test/renderApp';

function waitForEntryDates({ database }, expectedDates) {
  return waitFor(async () =>
    expect(await listEntryDates(database)).toEqual(expectedDates),
  );
}

function returnToForeground({ platform }) {
  return act(async () => {
    platform.lifecycle.setState('background');
    platform.lifecycle.setState('active');
  });
}

it('posts at launch', async () => {
  const context = await createPlanContext({
    rules: [buildRule({ nextDate: '2026-09-01' })],
  });

  await renderApp({ context });

  await waitForEntryDates(context, ['2026-09-01', '2026-10-01']);
});

it('posts on foreground', async () => {
  const context = await createPlanContext({
    rules: [buildRule({ nextDate: '2026-11-01' })],
  });
  await renderApp({ context });
  setClockDate(context, '2026-11-03');

  await returnToForeground(context);

  await waitForEntryDates(context, ['2026-11-01']);
});

it('posts at midnight', async () => {
  const context = await createPlanContext({
    rules: [buildRule({ nextDate: '2026-10-23' })],
  });
  await renderApp({ context });
  context.platform.clock.setNow(new Date('2026-10-22T23:59:59'));

  // Restarts the minute timer on the changed clock.
  await returnToForeground(context);

  await waitForEntryDates(context, ['2026-10-23']);
});

it('posts after a commit that makes a rule due', async () => {
  const context = await createPlanContext({
    rules: [buildRule({ nextDate: TEST_TODAY, isPaused: true })],
  });
  await renderApp({ context });
  await navigateTo('Recurring');
  await pressControl(/^Rent/);

  await pressControl(/^Resume/);

  await waitForEntryDates(context, [TEST_TODAY]);
});

it('posts a restored rule to Home and to the widget', async () => {
  const json = buildBackupJson({ entries: [], entryTags: [] });
  Object.assign(json.recurringRules[0], {
    amountMinor: 4500,
    note: 'Gym',
    anchorDate: TEST_TODAY,
    nextDate: TEST_TODAY,
    isPaused: false,
  });
  const { platform } = await renderApp();
  const bytes = zipBackupJson(json);
  platform.fileDialogs.onPick = async () => ({ name: 'backup.zip', bytes });
  await navigateTo('Restore');
  await pressControl('Choose file');

  await pressControl('Replace all data');

  expect(await screen.findByText('Gym')).toBeOnTheScreen();
  await waitFor(() => expect(readWidget(platform).balance).toBe('−$45.00'));
});

it('repeats a failed attempt on foreground', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const context = await createPlanContext({
    rules: [buildRule({ nextDate: TEST_TODAY })],
  });
  const removeFailure = failStatements(
    context.connection,
    /INSERT INTO entry /,
  );
  await renderApp({ context });
  await waitFor(() =>
    expect(consoleError).toHaveBeenCalledWith(
      'postDueEntries failed:',
      expect.any(Error),
    ),
  );
  consoleError.mockRestore();
  removeFailure();

  await returnToForeground(context);

  await waitForEntryDates(context, [TEST_TODAY]);
});
