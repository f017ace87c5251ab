import { ListsScreen } from '../../screens/Lists/ListsScreen';
import { CounterScreen } from '../../screens/Counter/CounterScreen';
import { LibraryScreen } from '../../screens/Library/LibraryScreen';
import type { RouteDefinitions } from '../routeDefinition';

export const adhkarRoutes = {
  Lists: { tab: 'lists', path: 'lists', getComponent: () => ListsScreen },
  Counter: {
    tab: 'lists',
    path: 'lists/:listId',
    getComponent: () => CounterScreen,
  },
  Library: { tab: 'lists', path: 'library', getComponent: () => LibraryScreen },
} satisfies RouteDefinitions;
