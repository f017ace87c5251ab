import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField, useToast } from '../../../libs/components';
import {
  createItemFormSchema,
  type ItemFields,
  type ItemSource,
} from '../../../libs/core/adhkar';
import { addCustomItem, updateListItem } from '../../../libs/redux/adhkar';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { FormSheet } from '../../components/adhkar/FormSheet';
import { getFormMessages } from '../../components/adhkar/limitMessages';
import { useFormatter } from '../../hooks';

/** The values with which the form opens. */
export interface ItemDraft extends ItemFields {
  sheetTitle: string;
  source: ItemSource;
  /** Absent for a new item. */
  itemId?: string;
}

interface ItemFormSheetProps {
  listId: string;
  draft: ItemDraft;
  onClose: () => void;
}

export function ItemFormSheet({
  listId,
  draft,
  onClose,
}: ItemFormSheetProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { source, itemId } = draft;
  const schema = useMemo(
    () => createItemFormSchema(source, getFormMessages(formatter)),
    [source, formatter],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      text: draft.text,
      reference: draft.reference,
      target: String(draft.target ?? ''),
    },
  });

  function saveItem({ text, reference, target }: ItemFields): void {
    const customItem =
      source === 'catalog'
        ? undefined
        : { source, text, reference: reference || undefined };
    if (itemId) {
      // An unchanged record is not written, so that it cannot overwrite another device's edit.
      dispatch(
        updateListItem(listId, itemId, {
          target: target === draft.target ? undefined : target,
          customItem:
            text === draft.text && reference === draft.reference
              ? undefined
              : customItem,
        }),
      );
    } else if (customItem) {
      dispatch(addCustomItem(listId, customItem, target));
      showToast({ message: t('listEditor.added') });
    }
  }

  return (
    <FormSheet
      form={form}
      title={draft.sheetTitle}
      submitLabel={t(itemId ? 'common.save' : 'common.add')}
      onSubmit={saveItem}
      onClose={onClose}
    >
      {submitForm => (
        <>
          {source === 'custom' && (
            <TextField
              control={form.control}
              name="text"
              label={t('listEditor.text')}
              hint={t('listEditor.textHint')}
              multiline
              autoFocus={!itemId}
            />
          )}
          {source === 'counter' && (
            <TextField
              control={form.control}
              name="text"
              label={t('lists.name')}
              autoFocus={!itemId}
              enterKeyHint="done"
              onSubmitEditing={submitForm}
            />
          )}
          <TextField
            control={form.control}
            name="target"
            label={t(
              source === 'counter'
                ? 'listEditor.optionalTarget'
                : 'listEditor.target',
            )}
            hint={
              source === 'counter'
                ? t('listEditor.optionalTargetHint')
                : undefined
            }
            inputMode="numeric"
            autoFocus={source === 'catalog'}
            selectTextOnFocus
            onSubmitEditing={submitForm}
          />
          {source === 'custom' && (
            <TextField
              control={form.control}
              name="reference"
              label={t('listEditor.source')}
              enterKeyHint="done"
              onSubmitEditing={submitForm}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
