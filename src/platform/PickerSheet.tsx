import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../libs/components';
import type { DateTimePickerProps } from './system';

interface PickerSheetProps extends DateTimePickerProps {
  renderPicker: (
    draft: string,
    setDraft: (value: string) => void,
  ) => ReactElement;
}

/** Hosts an inline date or time picker on a platform that has no dialog for it. */
export function PickerSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
  renderPicker,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  const isValid =
    draft.length === value.length &&
    draft >= (minimumDate ?? draft) &&
    draft <= (maximumDate ?? draft);
  const confirmDraft = (): void => {
    onChange(draft);
    onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          disabled={!isValid}
          onPress={confirmDraft}
        />
      }
    >
      {renderPicker(draft, setDraft)}
    </Sheet>
  );
}
