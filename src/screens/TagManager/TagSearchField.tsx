import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { TextField } from '../../components/TextField/TextField';
import { useStyles } from './styles';

interface TagSearchFieldProps {
  tagCount: number;
  text: string;
  onChangeText: (text: string) => void;
}

export function TagSearchField({
  tagCount,
  text,
  onChangeText,
}: TagSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    inputRef.current?.clear();
    onChangeText('');
  }

  return (
    <TextField
      ref={inputRef}
      isOnHeader
      icon="magnify"
      label={t('tagManager.search')}
      placeholder={t('tagManager.searchPlaceholder', { count: tagCount })}
      defaultValue={text}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeText}
      fieldStyle={styles.searchField}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('tagManager.clearSearch')}
            onPress={clearText}
          />
        )
      }
    />
  );
}
