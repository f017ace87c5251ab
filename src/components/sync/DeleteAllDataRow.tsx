import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../libs/components';
import { useFormatter } from '../../hooks';
import { DeleteAllDataSheet } from './DeleteAllDataSheet';

export function DeleteAllDataRow(): ReactElement {
  const { t } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t('deletion.title')}
        isDestructive
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteAllDataSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
