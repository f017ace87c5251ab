import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Sheet, TextField } from '../../../libs/components';
import { formatAyahTitle, type AyahReference } from '../../../libs/core/quran';
import { MAX_NOTE_LENGTH } from '../../../libs/core/quran/records';
import type { Bookmark } from '../../../libs/redux/quran';
import { useFormatter } from '../../hooks';
import { useBookmarkActions } from './useBookmarkActions';

interface BookmarkSheetProps {
  /** The bookmark to edit, or the ayah that saving bookmarks. */
  target: Bookmark | AyahReference;
  onClose: () => void;
}

export function BookmarkSheet({
  target,
  onClose,
}: BookmarkSheetProps): ReactElement {
  const { t, language } = useFormatter();
  const { storeBookmark, deleteWithUndo } = useBookmarkActions();
  const bookmark = 'id' in target ? target : undefined;
  const noteSchema = z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, t('common.maxLengthError', { max: MAX_NOTE_LENGTH }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ note: noteSchema })),
    defaultValues: { note: bookmark?.note ?? '' },
  });
  const submitForm = handleSubmit(({ note }) => {
    storeBookmark(target, note || undefined);
    onClose();
  });
  return (
    <Sheet
      title={formatAyahTitle(target, language)}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} onPress={() => void submitForm()} />
      }
    >
      <TextField
        control={control}
        name="note"
        label={t('bookmarks.note')}
        multiline
        autoFocus={!bookmark}
      />
      {bookmark && (
        <Button
          variant="danger"
          label={t('bookmarks.delete')}
          onPress={() => {
            deleteWithUndo(bookmark);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
