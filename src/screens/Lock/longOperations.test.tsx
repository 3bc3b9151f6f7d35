import { screen } from '@testing-library/react-native';
import { buildBackupJson, zipBackupJson } from '../../../test/backupFiles';
import { toCsvBytes } from '../../../test/csvImport';
import { deferFailure } from '../../../test/deferFailure';
import {
  enterPasscode,
  renderUnlockedApp,
  simulateBackground,
  TEST_PASSCODE,
} from '../../../test/passcode';
import { navigateTo, pressControl } from '../../../test/renderApp';

const CSV_BYTES = toCsvBytes(['Date,Amount', '2026-09-28,-64.18']);

it.each([
  ['ImportCsv', 'Import 1 entry', CSV_BYTES],
  ['Restore', 'Replace all data', zipBackupJson(buildBackupJson())],
])(
  'shows a failure of %s that occurred behind the lock',
  async (routeName, buttonName, bytes) => {
    const { platform } = await renderUnlockedApp();
    const failSnapshot = deferFailure(platform.archiver, 'zipFile');
    platform.fileDialogs.onPick = async () => ({ name: 'file', bytes });
    await navigateTo(routeName);
    await pressControl('Choose file');
    await screen.findByRole('button', { name: buttonName, disabled: false });
    await pressControl(buttonName);

    await simulateBackground(platform, 61_000);
    await failSnapshot();
    await enterPasscode(TEST_PASSCODE);

    expect(
      await screen.findByText('Could not save a snapshot first'),
    ).toBeOnTheScreen();
  },
);
