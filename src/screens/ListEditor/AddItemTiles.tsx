import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconBox,
  Row,
  Text,
  type MenuAction,
} from '../../../libs/components';
import type { CustomItem } from '../../../libs/core/adhkar';
import { SPACING } from '../../../libs/styles';
import { useContentSize } from '../../components/useContentSize';
import { useFormatter } from '../../hooks';
import type { ItemDraft } from './ItemFormSheet';

const MIN_TILE_WIDTH = 100;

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
  const { textScale } = useContentSize();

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
  return (
    <Row gap="small" align="stretch" canWrap>
      {actions.map(({ label, icon, onPress }) => (
        <Card
          key={icon}
          size="small"
          onPress={onPress}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * textScale }]}
        >
          <IconBox name={icon} />
          <Text variant="smallLabel" isCentered>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.small,
  },
});
