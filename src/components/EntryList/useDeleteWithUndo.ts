import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEntry } from '../../database/entries';
import { BookChangedError, reinsertEntry } from '../../database/reinsertEntry';
import { truncateText } from '../../domain/text';
import type { Entry } from '../../domain/types';
import { useDatabase } from '../../hooks/useServiceContext';
import { getEntryTitle } from '../EntryRow/rowEntry';
import { showNotice } from '../Notice/showNotice';

/** Resolves with false when the delete failed. */
export type DeleteWithUndo = (
  entry: Entry,
  currency: string,
) => Promise<boolean>;

const MAX_TITLE_LENGTH = 30;
const ERROR_ICON = 'alert-circle-outline';

function abbreviateTitle(title: string): string {
  const prefix = truncateText(title, MAX_TITLE_LENGTH);
  return prefix === title ? title : `${prefix.trimEnd()}…`;
}

/**
 * Reports every outcome in a notice. It holds no mutation state, because the
 * notice can outlive the list.
 */
export function useDeleteWithUndo(): DeleteWithUndo {
  const { t } = useTranslation();
  const database = useDatabase();

  return useCallback(
    async (entry, currency) => {
      function undoDelete(): void {
        reinsertEntry(database, entry, currency).catch(error =>
          showNotice(
            error instanceof BookChangedError
              ? { icon: ERROR_ICON, message: t('entries.undoRefused') }
              : {
                  icon: ERROR_ICON,
                  message: t('entries.undoFailed'),
                  action: { label: t('common.tryAgain'), onPress: undoDelete },
                },
          ),
        );
      }

      try {
        await deleteEntry(database, entry.id);
      } catch {
        showNotice({ icon: ERROR_ICON, message: t('entries.deleteFailed') });
        return false;
      }
      const title = abbreviateTitle(getEntryTitle(t, entry));
      showNotice({
        icon: 'trash-can-outline',
        message: t('entries.deleted', { title }),
        action: { label: t('entries.undo'), onPress: undoDelete },
      });
      return true;
    },
    [database, t],
  );
}
