import { addSeconds } from 'date-fns/addSeconds';
import type { Database } from '../../database/database';
import {
  getSettings,
  updateSettings,
  writeSettings,
} from '../../database/settings';
import { logError } from '../../platform/logError';
import type { ServiceContext } from '../types';
import { ATTEMPTS_PER_LOCKOUT, LOCKOUT_SECONDS } from './constants';
import {
  loadPasscodeHash,
  matchesHash,
  savePasscodeHash,
} from './passcodeHash';

export type VerificationResult =
  | { status: 'correct' }
  | { status: 'wrong'; remainingAttempts: number }
  | { status: 'lockedOut' };

/** Stores `passcode`, replacing any earlier one, and turns the lock on. */
export async function setPasscode(
  { database, platform }: ServiceContext,
  passcode: string,
): Promise<void> {
  await savePasscodeHash(platform.secureStorage, passcode);
  const { lockEnabled } = await getSettings(database);
  if (!lockEnabled) {
    await updateSettings(database, { lockEnabled: true });
  }
}

export async function disableLock({
  database,
  platform,
}: ServiceContext): Promise<void> {
  await updateSettings(database, {
    lockEnabled: false,
    biometricEnabled: false,
    showWidgetAmounts: false,
  });
  await platform.secureStorage
    .removeSecret('passcodeHash')
    .catch(error => logError('removeSecret', error));
}

export async function resetFailedAttempts(database: Database): Promise<void> {
  const { failedAttempts } = await getSettings(database);
  if (failedAttempts > 0) {
    await updateSettings(database, { failedAttempts: 0, lockoutUntil: null });
  }
}

/** Resolves with the number of attempts that remain before a lockout. */
function recordFailedAttempt(database: Database): Promise<number> {
  return database.runTransaction(async transaction => {
    const { failedAttempts } = await getSettings(transaction);
    const remainingAttempts =
      ATTEMPTS_PER_LOCKOUT - 1 - (failedAttempts % ATTEMPTS_PER_LOCKOUT);
    const lockoutEnd = addSeconds(transaction.timestamp, LOCKOUT_SECONDS);
    await writeSettings(transaction, {
      failedAttempts: failedAttempts + 1,
      lockoutUntil: remainingAttempts === 0 ? lockoutEnd.toISOString() : null,
    });
    return remainingAttempts;
  });
}

/**
 * Stores the attempt as failed before comparing, so that neither killing the
 * app nor a failed write allows an uncounted attempt.
 */
export async function verifyPasscode(
  { database, platform }: ServiceContext,
  passcode: string,
): Promise<VerificationResult> {
  const hash = await loadPasscodeHash(platform.secureStorage);
  if (hash === null) {
    throw new Error('passcodeHash is missing or unreadable');
  }
  const remainingAttempts = await recordFailedAttempt(database);
  if (matchesHash(passcode, hash)) {
    await resetFailedAttempts(database);
    return { status: 'correct' };
  }
  return remainingAttempts === 0
    ? { status: 'lockedOut' }
    : { status: 'wrong', remainingAttempts };
}
