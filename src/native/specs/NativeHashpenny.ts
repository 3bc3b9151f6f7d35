import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented by `NativeHashpennyModule.kt` and `RCTNativeHashpenny.mm`. */
export interface Spec extends TurboModule {
  setWidgetSnapshot(snapshotJson: string): Promise<void>;
  getUptimeMs(): number;
  setAppSwitcherCoverEnabled(isEnabled: boolean): void;
  /** Closes the share sheet or cancels the picker. Call only while one is open. */
  dismissFileDialog(): void;
  /** Returns an empty string when the build has no key. */
  getDropboxAppKey(): string;
}

export const NativeHashpenny =
  TurboModuleRegistry.getEnforcing<Spec>('NativeHashpenny');
