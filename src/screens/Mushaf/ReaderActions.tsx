import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../libs/components';
import { useAppDispatch, useSettings } from '../../../libs/redux/hooks';
import { updateSettings } from '../../../libs/redux/records';
import { ReadUpToPageButton } from '../../components/plan/ReadUpToPageButton';
import { useFormatter } from '../../hooks';
import { ReaderOptionsSheet } from './ReaderOptionsSheet';

export function ReaderActions({ page }: { page: number }): ReactElement {
  const { t, language } = useFormatter();
  const dispatch = useAppDispatch();
  const isMushaf = useSettings('readerSettings').view === 'mushaf';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ayahViewIcon = language === 'ar' ? 'format-size' : 'translate';
  return (
    <>
      <ReadUpToPageButton page={page} />
      <IconButton
        variant="plain"
        icon={isMushaf ? ayahViewIcon : 'book-open-page-variant-outline'}
        label={t(isMushaf ? 'reader.showAyat' : 'reader.showMushaf')}
        onPress={() =>
          dispatch(
            updateSettings('readerSettings', {
              view: isMushaf ? 'ayat' : 'mushaf',
            }),
          )
        }
      />
      <IconButton
        variant="plain"
        icon="tune-variant"
        label={t('reader.options')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReaderOptionsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
