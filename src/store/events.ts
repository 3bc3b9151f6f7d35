import { createAction } from '@reduxjs/toolkit';

export interface TagChange {
  oldName: string;
  /** Null when the tag was deleted. */
  newName: string | null;
}

/** Dispatched after a rename, merge or delete, for filters and drafts. */
export const applyTagChange = createAction<TagChange>('ledger/applyTagChange');

/** Dispatched after a restore; state that refers to old rows must reset. */
export const resetLedgerState = createAction('ledger/resetLedgerState');

/** Returns `tagNames` with `change` applied and no duplicates. */
export function replaceTagName(
  tagNames: string[],
  change: TagChange,
): string[] {
  const replacedNames = tagNames
    .map(name => (name === change.oldName ? change.newName : name))
    .filter(name => name !== null);
  return Array.from(new Set(replacedNames));
}
