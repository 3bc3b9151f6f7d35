import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { COLUMN_ROLES, type ColumnRole } from '../../services/csv/types';
import { useScreenMetrics } from '../../styles/layout';
import { size } from '../../styles/tokens';
import { useStyles } from './styles';

interface ColumnRowProps {
  name: string;
  sampleValue: string;
  role: ColumnRole;
  onChange: (role: ColumnRole) => void;
}

export function ColumnRow({
  name,
  sampleValue,
  role,
  onChange,
}: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, isNarrow } = useScreenMetrics();
  const [isOpen, setIsOpen] = useState(false);
  const roleLabel = t(`csvImport.roles.${role}`);
  const roleColor = role === 'ignore' ? 'onSurfaceVariant' : 'accent';
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('csvImport.columnLabel', {
          column: name,
          role: roleLabel,
        })}
        accessibilityHint={sampleValue}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          styles.columnRow,
          !isLargeText && styles.horizontalRow,
          pressed && styles.pressedRow,
        ]}>
        <View style={!isLargeText && styles.fill}>
          <AppText numberOfLines={2}>{name}</AppText>
          <AppText
            variant="footnote"
            color="onSurfaceVariant"
            numberOfLines={1}>
            {sampleValue}
          </AppText>
        </View>
        {!isLargeText && !isNarrow && (
          <Icon
            name="arrow-right"
            size={size.iconSmall}
            color="onSurfaceVariant"
          />
        )}
        <View style={[styles.rolePill, role === 'ignore' && styles.unusedPill]}>
          <AppText variant="labelStrong" color={roleColor}>
            {roleLabel}
          </AppText>
          <Icon name="chevron-down" size={size.iconSmall} color={roleColor} />
        </View>
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={name}
          options={COLUMN_ROLES.map(value => ({
            value,
            label: t(`csvImport.roles.${value}`),
          }))}
          selectedValue={role}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
