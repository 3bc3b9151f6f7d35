import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { EmptyState } from '../EmptyState/EmptyState';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { TextField } from '../TextField/TextField';
import { useBooks } from '../../hooks/useBooks';
import { usePlatform } from '../../hooks/useServiceContext';
import { useBottomPadding } from '../../styles/layout';
import { CurrencyRow } from './CurrencyRow';
import { listPickerItems, type PickerItem } from './pickerItems';
import { useStyles } from './styles';

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

interface CurrencyPickerProps extends CurrencyListProps {
  hasBackButton?: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function CurrencyPicker({
  selectedCode,
  hasBackButton,
  onSelect,
  onClose,
}: CurrencyPickerProps): ReactElement {
  const { t } = useTranslation();
  function selectCurrency(code: string): void {
    Keyboard.dismiss();
    onSelect(code);
    onClose();
  }
  return (
    <BottomSheet
      isFullHeight
      isScrollable={false}
      hasBackButton={hasBackButton}
      title={t('books.currency')}
      onClose={onClose}>
      <CurrencyList selectedCode={selectedCode} onSelect={selectCurrency} />
    </BottomSheet>
  );
}

function CurrencyList({
  selectedCode,
  onSelect,
}: CurrencyListProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const deviceCodes = usePlatform().device.getLocale().currencyCodes;
  const bookCodes = useBooks().map(book => book.currency);
  const listRef = useRef<FlashListRef<PickerItem>>(null);
  const [searchText, setSearchText] = useState('');
  const items = listPickerItems(
    [selectedCode, ...deviceCodes, ...bookCodes],
    searchText,
    i18n.language,
  );

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  function renderItem({ item }: ListRenderItemInfo<PickerItem>): ReactElement {
    return item.kind === 'heading' ? (
      <View style={styles.margins}>
        <SectionHeader title={t(`books.picker.${item.group}`)} />
      </View>
    ) : (
      <CurrencyRow
        code={item.code}
        isSelected={item.code === selectedCode}
        hasDivider={item.hasDivider}
        onPress={() => onSelect(item.code)}
      />
    );
  }

  return (
    <>
      <TextField
        icon="magnify"
        label={t('books.picker.search')}
        placeholder={t('books.picker.search')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        defaultValue={searchText}
        onChangeText={changeSearchText}
        fieldStyle={[styles.margins, styles.searchField]}
      />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={item => item.kind}
        ListEmptyComponent={
          <EmptyState
            title={t('books.picker.emptyTitle')}
            hint={t('books.picker.emptyHint')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}
