import { useMemo, useRef, useState } from 'react';
import {
  findPendingItem,
  isRapidTap,
  resolveTap,
  type CountScope,
  type ListItem,
} from '../../../libs/core/adhkar';
import { changeCount, selectSessions } from '../../../libs/redux/adhkar';
import { useAppSelector } from '../../../libs/redux/hooks';
import { useServices } from '../../hooks';

export interface CounterActions {
  countItem: (item: ListItem) => void;
  undoCount: (item: ListItem) => void;
  expandItem: (item: ListItem) => void;
}

interface Counter {
  /** The one item with a target that is open. Free counters are always open. */
  expandedItem: ListItem | undefined;
  /** The free counter that was tapped last, or else `expandedItem`. */
  activeItem: ListItem | undefined;
  /** False if `expandedItem` opened because the one before it was finished. */
  isExpandedByUser: boolean;
  /** Items that a rapid extra tap completed, and that the user has not touched since. */
  prematureItemIds: readonly string[];
  actions: CounterActions;
}

function removeId(
  ids: readonly string[],
  removedId: string,
): readonly string[] {
  return ids.includes(removedId) ? ids.filter(id => id !== removedId) : ids;
}

/** Holds no count, and only values that an ordinary tap leaves unchanged. */
export function useCounter(scope: CountScope): Counter {
  const { store, platform } = useServices();
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const [isSelectionPinned, setIsSelectionPinned] = useState(false);
  const [freeCounterId, setFreeCounterId] = useState<string>();
  const [prematureItemIds, setPrematureItemIds] = useState<readonly string[]>(
    [],
  );
  const lastCompletionInstant = useRef(0);
  const findItem = (itemId = ''): ListItem | undefined =>
    scope.itemsById.get(itemId);

  const pinnedItem = isSelectionPinned ? findItem(selectedItemId) : undefined;
  const expandedItem = useAppSelector(
    state =>
      pinnedItem ??
      findPendingItem(selectSessions(state, scope), scope, selectedItemId),
  );

  const actions = useMemo((): CounterActions => {
    /** A pinned item stays expanded even when it is finished. */
    function selectItem({ itemId, target }: ListItem, isPinned: boolean): void {
      setFreeCounterId(target === null ? itemId : undefined);
      if (target === null) return;
      setSelectedItemId(itemId);
      setIsSelectionPinned(isPinned);
      setPrematureItemIds(ids => removeId(ids, itemId));
    }

    function countItem(tappedItem: ListItem): void {
      const now = platform.clock.getTime();
      const isRapid = isRapidTap(now, lastCompletionInstant.current);
      const sessions = selectSessions(store.getState(), scope);
      const { item, isPremature } = resolveTap(
        sessions,
        scope,
        tappedItem,
        isRapid,
      );
      selectItem(item, isPremature);
      if (isPremature) setPrematureItemIds(ids => [...ids, item.itemId]);
      const count = store.dispatch(changeCount(scope, item, 1));
      if (count === item.target) lastCompletionInstant.current = now;
      if (count !== undefined)
        platform.haptics.playEffect(
          count === item.target ? 'completion' : 'tick',
        );
    }

    function undoCount(item: ListItem): void {
      if (store.dispatch(changeCount(scope, item, -1)) === undefined) return;
      lastCompletionInstant.current = 0;
      selectItem(item, false);
      platform.haptics.playEffect('undo');
    }

    function expandItem(item: ListItem): void {
      lastCompletionInstant.current = 0;
      selectItem(item, true);
    }

    return { countItem, undoCount, expandItem };
  }, [store, platform, scope]);

  return {
    expandedItem,
    activeItem:
      findItem(freeCounterId) ??
      expandedItem ??
      scope.items.find(item => item.target === null),
    isExpandedByUser:
      expandedItem !== undefined && expandedItem.itemId === selectedItemId,
    prematureItemIds,
    actions,
  };
}
