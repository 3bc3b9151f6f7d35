export type Unsubscribe = () => void;

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. Never empty. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 code of the phone's region. */
  countryCode: string;
  /** ISO 4217 codes in order of preference. */
  currencyCodes: string[];
}

export interface Device {
  appVersion: string;
  getLocale(): DeviceLocale;
  triggerHaptic(): void;
  hideSplashScreen(): void;
  /** Leaves the app, as Android Back does on the first screen. */
  exitApp(): void;
  /**
   * Subscribes to Android Back. Listeners run newest first, until one returns
   * true.
   */
  addBackListener(listener: () => boolean): Unsubscribe;
}

export interface Clock {
  /** Wall-clock time, which the user can change. */
  getNow(): Date;
  /** Time since boot, including sleep. The user cannot change it. */
  getUptimeMs(): number;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  addListener(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  addListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

/** Small preferences of this phone that are not part of a backup. */
export interface FlagStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
