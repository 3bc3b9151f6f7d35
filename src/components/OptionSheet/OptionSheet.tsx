import type { ReactElement, ReactNode } from 'react';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Card } from '../Card/Card';
import { ICON_ROW_INSET, TEXT_ROW_INSET } from '../ListRow/ListRow';
import { RadioRow } from '../ListRow/RadioRow';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const hasIcons = options.some(option => option.leading);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Card
        isOutlined
        dividerInset={hasIcons ? ICON_ROW_INSET : TEXT_ROW_INSET}>
        {options.map(({ value, label, detail, leading }) => (
          <RadioRow
            key={String(value)}
            title={label}
            value={detail}
            leading={leading}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
