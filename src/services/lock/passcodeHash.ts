import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { createId } from '../../domain/ids';
import type { SecureStorage } from '../../platform/security';
import { loadJsonSecret } from '../loadJsonSecret';

/**
 * No iteration count protects 10,000 possible passcodes; the keychain and the
 * lockout do. This one keeps an unlock fast without a JIT.
 */
const ITERATION_COUNT = 2000;

const passcodeHashSchema = z.object({
  salt: z.string(),
  iterationCount: z.int().positive(),
  digest: z.string(),
});

type PasscodeHash = z.infer<typeof passcodeHashSchema>;

function computeDigest(
  passcode: string,
  salt: string,
  iterationCount: number,
): string {
  return bytesToHex(pbkdf2(sha256, passcode, salt, { c: iterationCount }));
}

export function matchesHash(passcode: string, hash: PasscodeHash): boolean {
  return (
    computeDigest(passcode, hash.salt, hash.iterationCount) === hash.digest
  );
}

export function savePasscodeHash(
  secureStorage: SecureStorage,
  passcode: string,
): Promise<void> {
  const salt = createId();
  const hash: PasscodeHash = {
    salt,
    iterationCount: ITERATION_COUNT,
    digest: computeDigest(passcode, salt, ITERATION_COUNT),
  };
  return secureStorage.setSecret('passcodeHash', JSON.stringify(hash));
}

export function loadPasscodeHash(
  secureStorage: SecureStorage,
): Promise<PasscodeHash | null> {
  return loadJsonSecret(secureStorage, 'passcodeHash', passcodeHashSchema);
}
