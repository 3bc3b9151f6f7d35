import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import type { ChoiceProps } from './ChoiceList';

/** A row that shows the selected option and opens the list of options. */
export function OptionRow(
  props: ChoiceProps & { title: string },
): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, selectedValue } = props;
  return (
    <>
      <ListRow
        title={title}
        value={options.find(option => option.value === selectedValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
