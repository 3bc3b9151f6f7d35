import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip/Chip';
import { Icon } from '../../../components/Icon/Icon';
import { IconButton } from '../../../components/IconButton/IconButton';
import type { EditorTarget, EntryDraft } from '../../../domain/entryDraft';
import { size } from '../../../styles/tokens';
import { useEditorLayout } from '../useEditorLayout';
import { RepeatPicker } from './RepeatPicker';
import { useDraftDate } from './useDraftDate';

export function RepeatControl({
  target,
}: {
  target: EditorTarget;
}): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useEditorLayout();
  const { control, setValue } = useFormContext<EntryDraft>();
  const frequency = useWatch({ control, name: 'frequency' });
  const { date } = useDraftDate(target);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = frequency
    ? t(`recurring.frequencies.${frequency}`)
    : t('editor.repeat.none');
  const accessibleName = `${t('editor.repeat.title')}, ${label}`;
  return (
    <>
      {isShort && frequency === null ? (
        <IconButton
          icon="repeat"
          label={accessibleName}
          color="textOnHeader"
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Chip
          label={label}
          accessibleName={accessibleName}
          variant="header"
          leading={
            <Icon name="repeat" size={size.iconSmall} color="textOnHeader" />
          }
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <RepeatPicker
          date={date}
          rule={target.kind === 'recurringRule' ? target.rule : null}
          selectedFrequency={frequency}
          onSelect={newFrequency => setValue('frequency', newFrequency)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
