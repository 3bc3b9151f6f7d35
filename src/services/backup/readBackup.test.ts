import { strToU8, zipSync } from 'fflate';
import {
  buildBackupJson,
  encodeJson,
  readBackupBytes,
  zipBackupJson,
} from '../../../test/backupFiles';
import { createTestContext } from '../../../test/createTestContext';
import { MAX_BACKUP_BYTES } from '../../domain/backup';
import { BackupTooLargeError, InvalidBackupError } from './errors';

const json = buildBackupJson();
const jsonBytes = encodeJson(json);
const zipBytes = zipBackupJson(json);

/** Overwrites the uncompressed size in the zip's central directory. */
function setDeclaredSize(bytes, sizeBytes) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(sizeBytes, buffer.lastIndexOf('PK\x01\x02') + 24);
  return Uint8Array.from(buffer);
}

it.each([
  ['a zip', zipBytes],
  ['an unzipped backup.json', jsonBytes],
  [
    'JSON with a BOM and a blank line',
    strToU8(`\uFEFF\r\n${JSON.stringify(json, null, 2)}`),
  ],
  ['a zip of a renamed backup.json', zipSync({ 'Backup 2.JSON': jsonBytes })],
  [
    'a zip with another JSON file',
    zipSync({ 'a.json': encodeJson({}), 'backup.json': jsonBytes }),
  ],
  [
    'a directory zipped by macOS',
    zipSync({
      __MACOSX: { backup: { '._backup 2.json': strToU8('metadata') } },
      backup: { '.DS_Store': strToU8('metadata'), 'backup 2.json': jsonBytes },
    }),
  ],
])('reads %s', async (_, bytes) => {
  expect(await readBackupBytes(await createTestContext(), bytes)).toEqual(json);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['half a zip', zipBytes.slice(0, zipBytes.length / 2)],
  ['half a backup.json', jsonBytes.slice(0, jsonBytes.length / 2)],
  ['other JSON', encodeJson({ name: 'package' })],
  [
    'JSON that is not UTF-8',
    jsonBytes.map(byte => (byte > 0x7f ? 0xe9 : byte)),
  ],
  ['a CSV file', strToU8('date,amount\n2026-10-22,1')],
  ['a JPEG image', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['a zip without JSON', zipSync({ 'notes.txt': jsonBytes })],
  ['a zip of JSON null', zipBackupJson(null)],
  [
    'a zip of two backups',
    zipSync({ 'a/backup.json': jsonBytes, 'b/backup.json': jsonBytes }),
  ],
  ['a member outside the directory', zipSync({ '../backup.json': jsonBytes })],
])('refuses %s', async (_, bytes) => {
  const context = await createTestContext();

  await expect(readBackupBytes(context, bytes)).rejects.toThrow(
    InvalidBackupError,
  );
});

it('refuses an oversized archive before extracting it', async () => {
  const context = await createTestContext();
  const extractMember = jest.spyOn(context.platform.archiver, 'extractMember');
  const storedZipBytes = zipSync({ 'backup.json': jsonBytes }, { level: 0 });
  const bytes = setDeclaredSize(storedZipBytes, MAX_BACKUP_BYTES + 1);

  await expect(readBackupBytes(context, bytes)).rejects.toThrow(
    BackupTooLargeError,
  );

  expect(extractMember).not.toHaveBeenCalled();
});

it('refuses an archive that understates its size before parsing it', async () => {
  const context = await createTestContext();
  const { archiver, fileSystem } = context.platform;
  archiver.extractMember = (_, memberName, outputDirectory) =>
    fileSystem.writeBytes(
      `${outputDirectory}/${memberName}`,
      new Uint8Array(MAX_BACKUP_BYTES + 1),
    );
  const readBytes = jest.spyOn(fileSystem, 'readBytes');

  await expect(readBackupBytes(context, zipBytes)).rejects.toThrow(
    BackupTooLargeError,
  );

  expect(readBytes).not.toHaveBeenCalledWith(expect.stringMatching(/\.json$/));
});

it('does not call a backup invalid when the storage is full', async () => {
  const context = await createTestContext();
  const error = new Error('ENOSPC');
  context.platform.archiver.extractMember = () => Promise.reject(error);

  await expect(readBackupBytes(context, zipBytes)).rejects.toBe(error);
});
