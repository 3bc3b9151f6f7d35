export type SecretName = 'passcodeHash' | 'dropboxToken';

export interface SecureStorage {
  /** Resolves with null for a missing item; rejects for an unreadable one. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
  /** Removes every keychain item of the app. */
  clearSecrets(): Promise<void>;
}

export type AuthenticationResult =
  'succeeded' | 'cancelled' | 'failed' | 'unavailable';

/** A cancelled prompt is the user's choice and gets no error message. */
export function isAuthenticationError(
  result: AuthenticationResult | undefined,
): result is 'failed' | 'unavailable' {
  return result === 'failed' || result === 'unavailable';
}

export interface AuthenticationPrompt {
  title: string;
  cancel: string;
}

/** No method rejects. */
export interface Authenticator {
  hasEnrolledBiometrics(): Promise<boolean>;
  /** Prompts once, and binds `promptBiometrics` to the enrolled biometrics. */
  registerBiometrics(
    prompt: AuthenticationPrompt,
  ): Promise<AuthenticationResult>;
  /** `unavailable` means that the registration is missing or invalidated. */
  promptBiometrics(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** `unavailable` means that the phone has no screen lock. */
  promptScreenLock(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}

export interface AppSwitcherCover {
  /** While enabled, the app switcher shows no content of the app. */
  setEnabled(isEnabled: boolean): void;
}
