import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { CurrencyPicker } from '../../components/CurrencyPicker/CurrencyPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { getCurrencyLockReason } from '../../domain/books';
import type { Book } from '../../domain/types';
import { useBookUsage } from '../../hooks/useBookUsage';
import { useOpenNewEntry } from '../../hooks/useOpenNewEntry';
import { useSaveBook } from '../../hooks/useSaveBook';
import { CoinIllustration } from './CoinIllustration';
import { useStyles } from './styles';

export function EmptyMonth({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openNewEntry = useOpenNewEntry();
  const usage = useBookUsage(book.id).data;
  const saveBook = useSaveBook();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <EmptyState
      illustration={<CoinIllustration />}
      title={t('home.emptyTitle')}
      hint={t('home.emptyHint')}
      action={{
        label: t('common.addEntry'),
        icon: 'plus',
        onPress: openNewEntry,
      }}>
      {usage && getCurrencyLockReason(usage) === null && (
        <ScalePressable
          accessibilityHint={t('home.changeCurrencyHint')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.currencyButton}>
          <AppText variant="labelStrong" color="accent">
            {t('home.changeCurrency', { currency: book.currency })}
          </AppText>
        </ScalePressable>
      )}
      <WriteErrorBanner error={saveBook.error} style={styles.banner} />
      {isPickerOpen && (
        <CurrencyPicker
          selectedCode={book.currency}
          onSelect={currency => saveBook.mutate({ ...book, currency })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </EmptyState>
  );
}
