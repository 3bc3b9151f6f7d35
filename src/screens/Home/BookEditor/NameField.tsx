import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/FieldError/FieldError';
import { TextField } from '../../../components/TextField/TextField';
import { normalizeBookName, validateBookName } from '../../../domain/books';
import { countCodePoints, MAX_BOOK_NAME_LENGTH } from '../../../domain/text';
import { FieldLabel } from './FieldLabel';
import type { BookFieldProps } from './useBookForm';

export function NameField({ control }: BookFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: {
      validate(text) {
        const reason = validateBookName(normalizeBookName(text));
        return (
          reason === null ||
          t(`books.nameErrors.${reason}`, { maxLength: MAX_BOOK_NAME_LENGTH })
        );
      },
    },
  });
  const length = countCodePoints(normalizeBookName(field.value));
  const errorMessage = fieldState.error?.message;
  return (
    <>
      <FieldLabel
        label={t('books.name')}
        detail={`${length}/${MAX_BOOK_NAME_LENGTH}`}
        detailColor={length > MAX_BOOK_NAME_LENGTH ? 'expense' : undefined}
      />
      <TextField
        ref={field.ref}
        label={t('books.name')}
        placeholder={t('books.namePlaceholder')}
        defaultValue={field.value}
        hasError={fieldState.invalid}
        returnKeyType="done"
        onChangeText={field.onChange}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </>
  );
}
