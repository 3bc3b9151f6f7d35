import type { Appearance } from '../domain/types';
import type { FlagStorage } from '../platform/device';

const APPEARANCE_KEY = 'appearance';

/** Returns "system" when the flag is missing or unreadable. */
export async function loadAppearance(flags: FlagStorage): Promise<Appearance> {
  const value = await flags.getItem(APPEARANCE_KEY).catch(() => null);
  return value === 'light' || value === 'dark' ? value : 'system';
}

export function saveAppearance(
  flags: FlagStorage,
  appearance: Appearance,
): Promise<void> {
  return flags.setItem(APPEARANCE_KEY, appearance);
}
