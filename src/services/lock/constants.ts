export const PASSCODE_LENGTH = 4;
export const ATTEMPTS_PER_LOCKOUT = 5;
export const LOCKOUT_SECONDS = 30;
export const RELOCK_TIMEOUT_MS = 60_000;
