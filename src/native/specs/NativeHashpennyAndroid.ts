import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Implemented by `NativeHashpennyAndroidModule.kt`. Codegen skips iOS for a
 * name that ends in "Android". The prompts reject with the error codes of
 * react-native-keychain.
 */
export interface Spec extends TurboModule {
  /** Replaces the Keystore key that `promptBiometrics` unlocks. */
  createBiometricKey(): Promise<void>;
  promptBiometrics(title: string, cancelLabel: string): Promise<void>;
  promptScreenLock(title: string): Promise<void>;
  /** Resolves with true when the user chooses a target. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
}

export function getAndroidModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('NativeHashpennyAndroid');
}
