import type { PressableProps } from 'react-native';
import type {
  CountScope,
  DhikrItem,
  ListItem,
} from '../../../libs/core/adhkar';
import type { CounterActions } from './useCounter';

export type PressHandlers = Pick<
  PressableProps,
  'onPressIn' | 'onPress' | 'onLongPress'
>;

export interface ItemProps {
  scope: CountScope;
  item: ListItem;
  dhikr: DhikrItem;
  actions: CounterActions;
}
