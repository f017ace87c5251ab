import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MenuAction } from '../../../libs/components';
import type { CustomItem } from '../../../libs/core/adhkar';
import { ActionTiles } from '../../components/ActionTiles';
import { useFormatter } from '../../hooks';
import type { ItemDraft } from './ItemFormSheet';

interface AddItemTilesProps {
  listId: string;
  onCreate: (draft: ItemDraft) => void;
}

export function AddItemTiles({
  listId,
  onCreate,
}: AddItemTilesProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();

  function createFormAction(
    source: CustomItem['source'],
    icon: MenuAction['icon'],
    target: number | null,
  ): MenuAction {
    const label = t(`listEditor.add.${source}`);
    return {
      label,
      icon,
      onPress: () =>
        onCreate({
          sheetTitle: label,
          source,
          target,
          text: '',
          reference: '',
        }),
    };
  }

  const actions: MenuAction[] = [
    {
      label: t('listEditor.addFromLibrary'),
      icon: 'book-plus-outline',
      onPress: () => navigation.navigate('Library', { listId }),
    },
    createFormAction('custom', 'pencil-plus-outline', 1),
    createFormAction('counter', 'counter', null),
  ];
  return <ActionTiles actions={actions} />;
}
