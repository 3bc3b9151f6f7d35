import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { BookGradient } from '../../../components/Gradient/BookGradient';
import type { Timestamp } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles } from './styles';

interface BackupDateCardProps {
  createdAt: Timestamp;
  sourceLabel: string | null;
}

export function BackupDateCard({
  createdAt,
  sourceLabel,
}: BackupDateCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimestamp } = useFormatter();
  return (
    <View accessible style={styles.dateCard}>
      <BookGradient />
      <View aria-hidden style={styles.dateTile}>
        <AppText variant="label" color="onDateTile" allowFontScaling={false}>
          {formatTimestamp(createdAt, 'shortMonth')}
        </AppText>
        <AppText
          variant="title"
          color="onDateTile"
          allowFontScaling={false}
          style={styles.dateTileDay}>
          {new Date(createdAt).getDate()}
        </AppText>
      </View>
      <View style={styles.dateTexts}>
        <AppText variant="bodyStrong" color="textOnHeader">
          {t('backup.preview.createdAt', {
            date: formatTimestamp(createdAt, 'monthDayYear'),
            time: formatTimestamp(createdAt, 'time'),
          })}
        </AppText>
        {sourceLabel !== null && (
          <AppText
            variant="label"
            color="textOnHeaderSecondary"
            numberOfLines={2}>
            {sourceLabel}
          </AppText>
        )}
      </View>
    </View>
  );
}
