import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient/Gradient';
import { Icon } from '../../../components/Icon/Icon';
import { ScalePressable } from '../../../components/ScalePressable/ScalePressable';
import {
  BOOK_COLORS,
  getBookColor,
  type BookColor,
} from '../../../styles/bookColors';
import { ThemeContext, THEMES } from '../../../styles/theme';
import { size } from '../../../styles/tokens';
import { FieldLabel } from './FieldLabel';
import { useStyles } from './styles';
import type { BookFieldProps } from './useBookForm';

interface SwatchProps {
  color: BookColor;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

const SWATCH_STOP_OFFSETS = [0.15, 0.85];

export function ColorField({ control }: BookFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'color' });
  const selectedColor = getBookColor(field.value);
  const colorNames: Record<string, string> = t('books.colors', {
    returnObjects: true,
  });
  return (
    <>
      <FieldLabel
        label={t('books.color')}
        detail={colorNames[selectedColor.id]}
      />
      <View
        role="radiogroup"
        aria-label={t('books.color')}
        style={styles.swatches}>
        {BOOK_COLORS.map(color => (
          <Swatch
            key={color.id}
            color={color}
            label={colorNames[color.id]}
            isSelected={color === selectedColor}
            onPress={() => field.onChange(color.base)}
          />
        ))}
      </View>
    </>
  );
}

/** A swatch and its check mark have the same colours in both themes. */
function Swatch({
  color,
  label,
  isSelected,
  onPress,
}: SwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <ScalePressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.swatchCell}>
      <View style={styles.swatchFrame}>
        {isSelected && <View style={styles.swatchRing} />}
        <View style={styles.swatch}>
          <Gradient
            colors={[color.base, color.gradientLight[2]]}
            offsets={SWATCH_STOP_OFFSETS}
          />
          {isSelected && (
            <ThemeContext value={THEMES.light}>
              <Icon name="check" size={size.iconLarge} />
            </ThemeContext>
          )}
        </View>
      </View>
    </ScalePressable>
  );
}
