import { updateSettings } from '../../database/settings';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
} from '../../platform/security';
import type { ServiceContext } from '../types';
import { resetFailedAttempts } from './passcode';

/** Sets `biometricEnabled` only after a successful prompt. */
export async function enableBiometrics(
  { database, platform }: ServiceContext,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  const result = await platform.authenticator.registerBiometrics(prompt);
  if (result === 'succeeded') {
    await updateSettings(database, { biometricEnabled: true });
  }
  return result;
}

/** Clears `biometricEnabled` when the phone has invalidated the registration. */
export async function verifyBiometrics(
  { database, platform }: ServiceContext,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  const result = await platform.authenticator.promptBiometrics(prompt);
  if (result === 'succeeded') {
    await resetFailedAttempts(database);
  } else if (result === 'unavailable') {
    await updateSettings(database, { biometricEnabled: false });
  }
  return result;
}

export async function verifyScreenLock(
  { database, platform }: ServiceContext,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  const result = await platform.authenticator.promptScreenLock(prompt);
  if (result === 'succeeded') {
    await resetFailedAttempts(database);
  }
  return result;
}
