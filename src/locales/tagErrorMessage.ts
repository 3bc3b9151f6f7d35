import type { TFunction } from 'i18next';
import { MAX_TAG_LENGTH, type TagNameError } from '../domain/tags';

export function getTagErrorMessage(t: TFunction, error: TagNameError): string {
  switch (error.reason) {
    case 'empty':
      return t('common.tagErrors.empty');
    case 'tooLong':
      return t('common.tagErrors.tooLong', { maxLength: MAX_TAG_LENGTH });
    case 'invalidCharacter':
      return /\s/.test(error.character)
        ? t('common.tagErrors.whitespace')
        : t('common.tagErrors.invalidCharacter', {
            character: error.character,
          });
  }
}
