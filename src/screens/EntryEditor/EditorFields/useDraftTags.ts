import { useFormContext, useWatch } from 'react-hook-form';
import { getDraftTagNames, type EntryDraft } from '../../../domain/entryDraft';
import { extractNoteTags } from '../../../domain/tagText';

/** Returns the draft's tags, those in its note included, and their setter. */
export function useDraftTags(): [string[], (tagNames: string[]) => void] {
  const { control, clearErrors, setValue } = useFormContext<EntryDraft>();
  const [note, tagNames, consumedNoteTags] = useWatch({
    control,
    name: ['note', 'tagNames', 'consumedNoteTags'],
  });

  function setTagNames(newNames: string[]): void {
    setValue('tagNames', newNames);
    setValue('consumedNoteTags', extractNoteTags(note));
    clearErrors('tagText');
  }

  return [getDraftTagNames({ note, tagNames, consumedNoteTags }), setTagNames];
}
