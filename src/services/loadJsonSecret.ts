import type { ZodType } from 'zod';
import type { SecretName, SecureStorage } from '../platform/security';

/**
 * Resolves with null when the item is missing, malformed or unreadable. A
 * transfer to a new phone leaves it missing on iOS and unreadable on Android.
 */
export async function loadJsonSecret<Value>(
  secureStorage: SecureStorage,
  name: SecretName,
  schema: ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await secureStorage.getSecret(name);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
