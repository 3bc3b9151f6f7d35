import * as library from '@dr.pogodin/react-native-fs';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('decodes the Base64 content of a file', async () => {
  library.readFile.mockResolvedValue('UEv/');

  expect([...(await fileSystem.readBytes('/a'))]).toEqual([0x50, 0x4b, 0xff]);
});

it('writes only the bytes within a view', async () => {
  await fileSystem.writeBytes(
    '/a',
    Uint8Array.of(0, 0x50, 0x4b, 0).subarray(1, 3),
  );

  expect(library.writeFile).toHaveBeenCalledWith('/a', 'UEs=', 'base64');
});

it('reads the first bytes without reading the whole file', async () => {
  library.stat.mockResolvedValue({ size: 1000 });
  library.read.mockResolvedValue('UEs=');

  expect([...(await fileSystem.readFirstBytes('/a', 2))]).toEqual([0x50, 0x4b]);
  expect(library.read).toHaveBeenCalledWith('/a', 2, 0, 'base64');
});

it('reads no first bytes from an empty file', async () => {
  library.stat.mockResolvedValue({ size: 0 });
  library.read.mockRejectedValue(new Error('EUNSPECIFIED'));

  expect(await fileSystem.readFirstBytes('/a', 2)).toHaveLength(0);
});

it('lists a missing directory as empty', async () => {
  library.exists.mockResolvedValue(false);
  library.readdir.mockRejectedValue(new Error('Folder does not exist'));

  expect(await fileSystem.listDirectory('/missing')).toEqual([]);
});

it.each([
  [true, 1],
  [false, 0],
])('when exists is %s, calls unlink %i times', async (exists, callCount) => {
  library.exists.mockResolvedValue(exists);

  await fileSystem.removePath('/a');

  expect(library.unlink).toHaveBeenCalledTimes(callCount);
});
