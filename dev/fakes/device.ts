import { version } from '../../package.json';
import type {
  Clock,
  Device,
  DeviceLocale,
  FlagStorage,
  Lifecycle,
  LifecycleState,
  Links,
} from '../../src/platform/device';
import { createEmitter } from './emitter';

export interface FakeDevice extends Device {
  hapticCount: number;
  hasExited: boolean;
  isSplashScreenVisible: boolean;
  /** Returns true when a listener handled the press. */
  pressBack(): boolean;
}

export function createFakeDevice(locale: DeviceLocale): FakeDevice {
  const backListeners = new Set<() => boolean>();
  const device: FakeDevice = {
    appVersion: version,
    hapticCount: 0,
    hasExited: false,
    isSplashScreenVisible: true,
    getLocale: () => locale,
    triggerHaptic() {
      device.hapticCount += 1;
    },
    hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
    exitApp() {
      device.hasExited = true;
    },
    addBackListener(listener) {
      backListeners.add(listener);
      return () => {
        backListeners.delete(listener);
      };
    },
    pressBack: () => [...backListeners].reverse().some(listener => listener()),
  };
  return device;
}

export interface FakeClock extends Clock {
  /** Moves both the wall clock and the uptime forward. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock only, as the phone's date setting does. */
  setNow(now: Date): void;
}

/** Returns a clock that starts at `startTime` and runs at normal speed. */
export function createFakeClock(startTime: Date): FakeClock {
  let wallClockOffsetMs = startTime.getTime() - Date.now();
  let uptimeOffsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + wallClockOffsetMs),
    getUptimeMs: () => performance.now() + uptimeOffsetMs,
    advanceTime(durationMs) {
      wallClockOffsetMs += durationMs;
      uptimeOffsetMs += durationMs;
    },
    setNow(now) {
      wallClockOffsetMs = now.getTime() - Date.now();
    },
  };
}

export interface FakeLifecycle extends Lifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const emitter = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    addListener: emitter.addListener,
    setState(state) {
      currentState = state;
      emitter.emit(state);
    },
  };
}

export interface FakeLinks extends Links {
  initialUrl: string | null;
  openedUrls: string[];
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const emitter = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    getInitialUrl: async () => links.initialUrl,
    addListener: emitter.addListener,
    receiveUrl: emitter.emit,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
  };
  return links;
}

export function createFakeFlags(values: Map<string, string>): FlagStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}
