import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ChoiceList, Column, Text, TextField } from '../../../libs/components';
import {
  createListFormSchema,
  LINKED_PRAYERS,
  type ListFields,
} from '../../../libs/core/adhkar';
import { useFormatter } from '../../hooks';
import { FormSheet } from './FormSheet';
import { LIST_ICONS } from './labels';
import { getFormMessages } from './limitMessages';

const LINK_ICONS = {
  none: 'clock-outline',
  fajr: LIST_ICONS.morning,
  asr: LIST_ICONS.evening,
} as const;

interface ListFormSheetProps {
  /** Absent for a new list. */
  list?: ListFields;
  onSubmit: (fields: ListFields) => void;
  onClose: () => void;
}

export function ListFormSheet({
  list,
  ...props
}: ListFormSheetProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const schema = useMemo(
    () => createListFormSchema(getFormMessages(formatter)),
    [formatter],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: list?.name ?? '',
      linkedPrayer: list?.linkedPrayer ?? 'none',
    },
  });
  const { field: linkField } = useController({
    control: form.control,
    name: 'linkedPrayer',
  });
  return (
    <FormSheet
      {...props}
      form={form}
      title={t(list ? 'lists.details' : 'lists.newList')}
      submitLabel={t(list ? 'common.save' : 'lists.create')}
    >
      {submitForm => (
        <>
          <TextField
            control={form.control}
            name="name"
            label={t('lists.name')}
            autoFocus={!list}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
          <Column gap="none">
            <Text variant="smallLabel">{t('lists.window')}</Text>
            <ChoiceList
              label={t('lists.window')}
              options={LINKED_PRAYERS.map(value => ({
                value,
                label: t(`lists.windows.${value}`),
                icon: LINK_ICONS[value],
              }))}
              value={linkField.value}
              onChange={linkField.onChange}
            />
          </Column>
        </>
      )}
    </FormSheet>
  );
}
