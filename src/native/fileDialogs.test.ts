import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { fileDialogs } from './fileDialogs';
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

describe('pickFile', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{ uri: 'content://mail/1', name: '백업.zip' }]);
    keepLocalCopy.mockResolvedValue([
      {
        status: 'success',
        localUri: 'file:///App%20Data/Caches/1/picked-file',
      },
    ]);
  });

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

describe('shareFile', () => {
  it('shares one percent-encoded file URL', async () => {
    Share.open.mockResolvedValue({ success: true, message: 'OK' });

    expect(await fileDialogs.shareFile('/a/Trip #2.csv', 'text/csv')).toBe(
      'shared',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///a/Trip%20%232.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('reports a dismissed sheet as cancelled', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await fileDialogs.shareFile('/a.csv', 'text/csv')).toBe('cancelled');
  });
});
