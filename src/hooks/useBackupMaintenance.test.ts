import { act, screen, waitFor } from '@testing-library/react-native';
import { buildEntry } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { navigateTo, renderApp } from '../../test/renderApp';
import { saveEntry } from '../database/entries';
import { updateSettings } from '../database/settings';
import { listAutomaticBackups } from '../services/backup/automaticBackupFiles';
import { createBackup } from '../services/backup/createBackup';

afterEach(() => jest.useRealTimers());

it('clears exported and picked files at launch', async () => {
  const context = await createTestContext();
  const { fileDialogs, fileSystem } = context.platform;
  await createBackup(context);
  fileDialogs.onPick = async () => ({ name: 'a.csv', bytes: Uint8Array.of(1) });
  await fileDialogs.pickFile();

  await renderApp({ context });

  await waitFor(async () =>
    expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual(
      [],
    ),
  );
});

it('lists the daily backup that follows a launch', async () => {
  await renderApp({ entries: [buildEntry()] });

  await navigateTo('Backup');

  expect(
    await screen.findByRole('button', { name: /^Today, / }),
  ).toHaveTextContent(/1 entry/);
});

it.each([
  [true, 1],
  [false, 0],
])(
  'with dailyBackupEnabled %s, the first entry leads to %i backups',
  async (dailyBackupEnabled, backupCount) => {
    const context = await createTestContext();
    await updateSettings(context.database, { dailyBackupEnabled });
    jest.useFakeTimers({ advanceTimers: true });
    await renderApp({ context });

    await act(() => saveEntry(context.database, buildEntry()));
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(
      await listAutomaticBackups(context.platform.fileSystem),
    ).toHaveLength(backupCount);
  },
);
