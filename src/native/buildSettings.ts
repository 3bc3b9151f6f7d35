import { NativeHashpenny } from './specs/NativeHashpenny';

/** Returns the `DROPBOX_APP_KEY` build setting, or null when it is empty. */
export function getDropboxAppKey(): string | null {
  return NativeHashpenny.getDropboxAppKey() || null;
}
