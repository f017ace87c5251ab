import type {
  CountScope,
  DhikrItem,
  ListItem,
} from '../../../libs/core/adhkar';
import type { CounterActions } from './useCounter';

export interface ItemProps {
  scope: CountScope;
  item: ListItem;
  dhikr: DhikrItem;
  actions: CounterActions;
}
