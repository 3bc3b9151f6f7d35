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
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    biometricResult: 'succeeded',
    hasEnrolledBiometrics: async () =>
      authenticator.biometricResult !== 'notEnrolled',
    async promptBiometrics() {
      const { biometricResult } = authenticator;
      return biometricResult === 'notEnrolled' ? 'failed' : biometricResult;
    },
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
