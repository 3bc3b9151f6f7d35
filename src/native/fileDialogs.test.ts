import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { NativeModules, Platform } from 'react-native';
import Share from 'react-native-share';
import { createFakeLifecycle } from '../../dev/fakes/device';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/App Data/Caches',
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const dismissFileDialog = jest.fn();
const shareFileOnAndroid = jest.fn();
NativeModules.NativeHashpenny = { dismissFileDialog };
NativeModules.NativeHashpennyAndroid = { shareFile: shareFileOnAndroid };

// An import would run before the native modules are registered.
const { createFileDialogs } = require('./fileDialogs');

let lifecycle;
let fileDialogs;

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{ uri: 'content://mail/1', name: '백업.zip' }]);
  keepLocalCopy.mockResolvedValue([
    {
      status: 'success',
      localUri: 'file:///App%20Data/Caches/1/picked-file',
    },
  ]);
  lifecycle = createFakeLifecycle();
  fileDialogs = createFileDialogs(lifecycle);
});

afterEach(() => jest.restoreAllMocks());

describe('pickFile', () => {
  it('moves the copy into the directory that a launch clears', async () => {
    const { path, name } = await fileDialogs.pickFile();

    expect(name).toBe('백업.zip');
    expect(path).toContain(`${fileSystem.cacheDirectory}/`);
    expect(moveFile).toHaveBeenCalledWith(
      '/App Data/Caches/1/picked-file',
      path,
    );
    expect(unlink).toHaveBeenCalledWith('/App Data/Caches/1');
  });

  it('resolves with null when the picker is cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileDialogs.pickFile()).toBeNull();
  });

  it('rejects when keepLocalCopy resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(fileDialogs.pickFile()).rejects.toThrow('ENOSPC');
  });
});

describe('shareFile on iOS', () => {
  it('shares one percent-encoded file URL', async () => {
    Share.open.mockResolvedValue({ success: true, message: 'OK' });

    expect(await fileDialogs.shareFile('/a/Trip #2.csv', 'text/csv')).toBe(
      'shared',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///a/Trip%20%232.csv',
      failOnCancel: false,
    });
  });

  it('reports a dismissed sheet as cancelled', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await fileDialogs.shareFile('/a.csv', 'text/csv')).toBe('cancelled');
  });
});

describe('shareFile on Android', () => {
  it.each([
    [true, 'shared'],
    [false, 'cancelled'],
  ])('maps the result %s to %s', async (isTargetChosen, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    shareFileOnAndroid.mockResolvedValue(isTargetChosen);

    expect(await fileDialogs.shareFile('/a.csv', 'text/csv')).toBe(expected);
    expect(shareFileOnAndroid).toHaveBeenCalledWith('/a.csv', 'text/csv');
  });
});

describe('shareFile in the background', () => {
  it('opens no sheet', async () => {
    lifecycle.setState('background');

    expect(await fileDialogs.shareFile('/a.csv', 'text/csv')).toBe('cancelled');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('setSuspended', () => {
  /** Opens a picker that `dismissFileDialog` cancels, as on iOS. */
  function startPick() {
    pick.mockReturnValueOnce(
      new Promise((_resolve, reject) => {
        dismissFileDialog.mockImplementation(() =>
          reject({ code: 'OPERATION_CANCELED' }),
        );
      }),
    );
    return fileDialogs.pickFile();
  }

  it('closes an open share sheet and reports it as cancelled', async () => {
    Share.open.mockReturnValue(new Promise(() => {}));
    const result = fileDialogs.shareFile('/a.csv', 'text/csv');

    fileDialogs.setSuspended(true);

    expect(await result).toBe('cancelled');
    expect(dismissFileDialog).toHaveBeenCalledTimes(1);
  });

  it('opens no sheet for an export that finishes afterwards', async () => {
    fileDialogs.setSuspended(true);

    expect(await fileDialogs.shareFile('/a.csv', 'text/csv')).toBe('cancelled');
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('dismisses nothing once the dialog has closed', async () => {
    Share.open.mockResolvedValue({ success: true });
    await fileDialogs.shareFile('/a.csv', 'text/csv');

    fileDialogs.setSuspended(true);

    expect(dismissFileDialog).not.toHaveBeenCalled();
  });

  it('reopens a dismissed picker when the suspension ends', async () => {
    const result = startPick();
    fileDialogs.setSuspended(true);
    await flushPromises();
    expect(pick).toHaveBeenCalledTimes(1);

    fileDialogs.setSuspended(false);

    expect(await result).toMatchObject({ name: '백업.zip' });
  });

  it('keeps the picker closed when one suspension replaces another', async () => {
    startPick();
    fileDialogs.setSuspended(true);
    await flushPromises();

    fileDialogs.setSuspended(false);
    fileDialogs.setSuspended(true);
    await flushPromises();

    expect(pick).toHaveBeenCalledTimes(1);
  });
});
