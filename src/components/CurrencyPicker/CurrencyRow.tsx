import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Divider } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { getCurrencyName } from '../../locales/currencyName';
import { useScreenMetrics } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { CurrencySymbol } from '../CurrencySymbol/CurrencySymbol';
import { SYMBOL_DIAMETER, useStyles } from './styles';

interface CurrencyRowProps {
  code: string;
  isSelected: boolean;
  hasDivider: boolean;
  onPress: () => void;
}

export function CurrencyRow({
  code,
  isSelected,
  hasDivider,
  onPress,
}: CurrencyRowProps): ReactElement {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenMetrics();
  const name = getCurrencyName(code, i18n.language);
  return (
    <>
      <Pressable
        role="radio"
        aria-label={`${code}, ${name}`}
        aria-checked={isSelected}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}>
        <CurrencySymbol
          code={code}
          diameter={SYMBOL_DIAMETER}
          background={isSelected ? 'primary' : 'surfaceMuted'}
          color={isSelected ? 'onPrimary' : 'onSurface'}
        />
        <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
          <AppText variant="bodyStrong" style={styles.code}>
            {code}
          </AppText>
          <AppText
            color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.name}>
            {name}
          </AppText>
        </View>
        {isSelected && <Icon name="check" />}
      </Pressable>
      {hasDivider && (
        <View style={styles.margins}>
          <Divider inset={SYMBOL_DIAMETER + spacing.lg} />
        </View>
      )}
    </>
  );
}
