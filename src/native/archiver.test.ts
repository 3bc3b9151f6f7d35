import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';
import { InvalidArchiveError } from '../platform/files';
import { archiver } from './archiver';

jest.mock('react-native-zip-archive');

it('zips a file, not a directory', async () => {
  await archiver.zipFile('/backup.json', '/a.zip');

  expect(zip).toHaveBeenCalledWith(['/backup.json'], '/a.zip', BEST_SPEED);
});

it('lists members with their uncompressed size', async () => {
  listContents.mockResolvedValue([
    { path: 'backup.json', size: 900, compressedSize: 100 },
  ]);

  expect(await archiver.listMembers('/a.zip')).toEqual([
    { name: 'backup.json', declaredSize: 900 },
  ]);
});

it('extracts only the named member', async () => {
  unzip.mockResolvedValue('/output');

  await archiver.extractMember('/a.zip', 'backup.json', '/output');

  expect(unzip).toHaveBeenCalledWith('/a.zip', '/output', {
    entries: ['backup.json'],
  });
});

it('reports a file that cannot be opened as an invalid archive', async () => {
  listContents.mockRejectedValue(new Error('failed to open zip file'));

  await expect(archiver.listMembers('/a.zip')).rejects.toThrow(
    InvalidArchiveError,
  );
});

it('reports a damaged member as an invalid archive', async () => {
  unzip.mockRejectedValue(new Error('failed to read zip entry'));

  await expect(
    archiver.extractMember('/a.zip', 'backup.json', '/output'),
  ).rejects.toThrow(InvalidArchiveError);
});

it.each([
  'write failed: ENOSPC (No space left on device)',
  'failed to write extracted file',
])('rethrows the write failure "%s"', async message => {
  const error = new Error(message);
  unzip.mockRejectedValue(error);

  await expect(
    archiver.extractMember('/a.zip', 'backup.json', '/output'),
  ).rejects.toBe(error);
});
