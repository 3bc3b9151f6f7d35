import type {
  AppSwitcherCover,
  AuthenticationResult,
  Authenticator,
  SecureStorage,
} from '../../src/platform/security';

export function createFakeSecureStorage(
  secrets: Map<string, string>,
): SecureStorage {
  return {
    getSecret: async name => secrets.get(name) ?? null,
    async setSecret(name, value) {
      secrets.set(name, value);
    },
    async removeSecret(name) {
      secrets.delete(name);
    },
    clearSecrets: async () => secrets.clear(),
  };
}

export interface FakeAuthenticator extends Authenticator {
  biometricResult: AuthenticationResult | 'notEnrolled';
  screenLockResult: AuthenticationResult;
  biometricPromptCount: number;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  async function promptBiometrics(): Promise<AuthenticationResult> {
    authenticator.biometricPromptCount += 1;
    const { biometricResult } = authenticator;
    return biometricResult === 'notEnrolled' ? 'failed' : biometricResult;
  }

  const authenticator: FakeAuthenticator = {
    biometricResult: 'succeeded',
    screenLockResult: 'succeeded',
    biometricPromptCount: 0,
    hasEnrolledBiometrics: async () =>
      authenticator.biometricResult !== 'notEnrolled',
    registerBiometrics: promptBiometrics,
    promptBiometrics,
    promptScreenLock: async () => authenticator.screenLockResult,
  };
  return authenticator;
}

export interface FakeAppSwitcherCover extends AppSwitcherCover {
  isEnabled: boolean;
}

export function createFakeAppSwitcherCover(): FakeAppSwitcherCover {
  const cover: FakeAppSwitcherCover = {
    isEnabled: false,
    setEnabled(isEnabled) {
      cover.isEnabled = isEnabled;
    },
  };
  return cover;
}
