import { addCustomItem, createList } from '../../../../libs/redux/adhkar';

/** Creates a list with one free counter, and returns its id. */
export function addCounterList(device, name) {
  const listId = device.dispatch(createList({ name, linkedPrayer: 'none' }));
  device.dispatch(
    addCustomItem(listId, { source: 'counter', text: 'Salawat' }, null),
  );
  return listId;
}
