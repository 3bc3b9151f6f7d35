import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { getEntryTitle, type RowEntry } from './rowEntry';
import { splitAtMatch } from './splitAtMatch';
import { useStyles } from './styles';

interface NoteLineProps {
  entry: RowEntry;
  searchText?: string;
}

export function NoteLine({
  entry,
  searchText = '',
}: NoteLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = getEntryTitle(t, entry);
  const hasNote = entry.note !== '';
  const [prefix, match, suffix] = (hasNote &&
    splitAtMatch(title, searchText)) || [title];
  return (
    <View style={styles.noteLine}>
      <AppText
        color={hasNote ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        style={styles.shrinkingText}>
        {prefix}
        {match !== undefined && <Text style={styles.match}>{match}</Text>}
        {suffix}
      </AppText>
      {entry.isRecurring && (
        <Icon name="repeat" size={16} color="onSurfaceVariant" />
      )}
    </View>
  );
}
