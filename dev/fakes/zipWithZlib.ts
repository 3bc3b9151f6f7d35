import { Zip, ZipPassThrough } from 'fflate';
import { constants, deflateRawSync } from 'node:zlib';
import type { FileSystem } from '../../src/platform/files';
import { getBaseName } from './fileSystem';

const DEFLATE_METHOD = 8;

/** Takes the whole file in one chunk. */
class ZlibMember extends ZipPassThrough {
  compression = DEFLATE_METHOD;

  protected process(bytes: Uint8Array, isFinal: boolean): void {
    const level = constants.Z_BEST_SPEED;
    this.ondata(null, deflateRawSync(bytes, { level }), isFinal);
  }
}

/** For Node only. Compresses with native zlib, as the phone's library does. */
export async function zipWithZlib(
  fileSystem: FileSystem,
  sourcePath: string,
  archivePath: string,
): Promise<void> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const member = new ZlibMember(getBaseName(sourcePath));
  archive.add(member);
  member.push(await fileSystem.readBytes(sourcePath), true);
  archive.end();
  await fileSystem.writeBytes(
    archivePath,
    new Uint8Array(Buffer.concat(chunks)),
  );
}
