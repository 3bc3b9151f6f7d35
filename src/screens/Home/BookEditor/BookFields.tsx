import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useScreenMetrics } from '../../../styles/layout';
import { BookPreview } from './BookPreview';
import { ColorField } from './ColorField';
import { CurrencyField } from './CurrencyField';
import { NameField } from './NameField';
import { useStyles } from './styles';
import type { BookFieldProps } from './useBookForm';

/** The height of the smallest preview, the name field and its error. */
const MIN_HEIGHT_WITH_PREVIEW = 250;

/** Omits the preview when it would push the name field behind the keyboard. */
export function BookFields({ control }: BookFieldProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useScreenMetrics();
  const [hasPreview, setHasPreview] = useState(true);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event =>
        setHasPreview(
          event.nativeEvent.layout.height >=
            MIN_HEIGHT_WITH_PREVIEW * fontScale,
        )
      }
      contentContainerStyle={styles.content}>
      {hasPreview && <BookPreview control={control} />}
      <NameField control={control} />
      <ColorField control={control} />
      <CurrencyField control={control} />
    </ScrollView>
  );
}
