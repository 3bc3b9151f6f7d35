import type { ReactElement } from 'react';
import { Card } from '../../components/Card/Card';
import { TEXT_ROW_INSET } from '../../components/ListRow/ListRow';
import { RadioRow } from '../../components/ListRow/RadioRow';
import type { SheetOption } from '../../components/OptionSheet/OptionSheet';
import { useStyles } from './styles';

export interface ChoiceProps {
  options: SheetOption<string>[];
  selectedValue: string | undefined;
  onSelect: (value: string) => void;
}

/** The answers to the question in the banner above it. */
export function ChoiceList({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Card dividerInset={TEXT_ROW_INSET} style={styles.choiceList}>
      {options.map(({ value, label, detail }) => (
        <RadioRow
          key={value}
          title={label}
          value={detail}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Card>
  );
}
