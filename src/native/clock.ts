import type { Clock } from '../platform/device';
import { NativeHashpenny } from './specs/NativeHashpenny';

/** In the future, because a zone's past offset can differ from its current one. */
let uncachedTimeMs = Date.UTC(2037, 0, 1);

/**
 * Hermes detects a change of time zone only on a miss in its UTC offset cache
 * (`DateCache.cpp`), so each call converts an instant that is not cached yet.
 */
function refreshTimeZone(): void {
  uncachedTimeMs -= 1;
  new Date(uncachedTimeMs).getTimezoneOffset();
}

export const clock: Clock = {
  getNow() {
    refreshTimeZone();
    return new Date();
  },
  getUptimeMs: () => NativeHashpenny.getUptimeMs(),
};
