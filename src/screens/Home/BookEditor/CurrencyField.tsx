import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText/AppText';
import { CurrencyPicker } from '../../../components/CurrencyPicker/CurrencyPicker';
import { CurrencySymbol } from '../../../components/CurrencySymbol/CurrencySymbol';
import { Icon } from '../../../components/Icon/Icon';
import { ScalePressable } from '../../../components/ScalePressable/ScalePressable';
import { getCurrencyLockReason } from '../../../domain/books';
import { useBookUsage } from '../../../hooks/useBookUsage';
import { getCurrencyName } from '../../../locales/currencyName';
import { FieldLabel } from './FieldLabel';
import { useStyles } from './styles';
import type { BookFieldProps } from './useBookForm';

export function CurrencyField({ control }: BookFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'currency' });
  const usage = useBookUsage(useWatch({ control, name: 'id' })).data;
  const lockReason = usage ? getCurrencyLockReason(usage) : null;
  const currencyName = getCurrencyName(field.value, i18n.language);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <FieldLabel label={t('books.currency')} />
      <ScalePressable
        aria-label={`${t('books.currency')}, ${field.value}, ${currencyName}`}
        disabled={lockReason !== null}
        onPress={() => setIsPickerOpen(true)}
        style={styles.currencyField}>
        <CurrencySymbol code={field.value} diameter={32} background="surface" />
        <AppText variant="bodyStrong">{field.value}</AppText>
        <AppText color="onSurfaceVariant" numberOfLines={1} style={styles.fill}>
          {currencyName}
        </AppText>
        <Icon
          name={lockReason ? 'lock-outline' : 'chevron-right'}
          color="onSurfaceVariant"
        />
      </ScalePressable>
      <AppText
        variant="footnote"
        color="onSurfaceVariant"
        style={styles.currencyHint}>
        {lockReason
          ? t(`books.currencyLocks.${lockReason}`)
          : t('books.currencyHint')}
      </AppText>
      {isPickerOpen && (
        <CurrencyPicker
          hasBackButton
          selectedCode={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
