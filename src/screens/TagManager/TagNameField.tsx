import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { AppTextInput } from '../../components/TextField/TextField';
import { MAX_TAG_LENGTH, normalizeTagName } from '../../domain/tags';
import { countCodePoints } from '../../domain/text';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { useStyles } from './styles';

interface TagNameFieldProps {
  text: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function TagNameField({
  text,
  hasError,
  onChangeText,
  onSubmit,
}: TagNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameLength = countCodePoints(normalizeTagName(text));
  return (
    <View style={[styles.nameField, hasError && styles.invalidNameField]}>
      {!text.startsWith('#') && (
        <AppText aria-hidden color="onSurfaceVariant">
          #
        </AppText>
      )}
      <AppTextInput
        autoFocus
        label={t('tagManager.rename.field')}
        defaultValue={text}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      <AppText
        variant="caption"
        color={nameLength > MAX_TAG_LENGTH ? 'expense' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.nameLength}>
        {`${nameLength}/${MAX_TAG_LENGTH}`}
      </AppText>
    </View>
  );
}
