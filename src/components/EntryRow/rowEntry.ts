import type { TFunction } from 'i18next';
import type { Entry } from '../../domain/types';

/** The fields that an entry, a recurring rule and an imported row share. */
export type RowEntry = Pick<
  Entry,
  'type' | 'amountMinor' | 'note' | 'tagNames'
> &
  Partial<Pick<Entry, 'isRecurring'>>;

/** Returns the note on one line, or the type's name when there is no note. */
export function getEntryTitle(t: TFunction, entry: RowEntry): string {
  return entry.note.replace(/\s+/g, ' ').trim() || t(`common.${entry.type}`);
}
