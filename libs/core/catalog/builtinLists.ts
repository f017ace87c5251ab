import type { ObligatoryPrayer } from '../prayer/settings';

export const BUILTIN_LIST_IDS = [
  'morning',
  'evening',
  'afterPrayer',
  'sleep',
] as const;

export type BuiltinListId = (typeof BUILTIN_LIST_IDS)[number];

export interface BuiltinListItem {
  itemId: string;
  target: number;
  /** The item is recited after these prayers only. */
  prayers?: readonly ObligatoryPrayer[];
  /** Replaces `target` after these prayers. */
  targetsByPrayer?: Partial<Record<ObligatoryPrayer, number>>;
  /** Marks an item that the list takes from another occasion. */
  label?: 'afterFajr';
}

export const BUILTIN_LISTS: Record<BuiltinListId, readonly BuiltinListItem[]> =
  {
    morning: [
      { itemId: 'hisn-75-1', target: 1 },
      { itemId: 'hisn-76-1', target: 3 },
      { itemId: 'hisn-76-2', target: 3 },
      { itemId: 'hisn-76-3', target: 3 },
      { itemId: 'hisn-77-1', target: 1 },
      { itemId: 'hisn-78-1', target: 1 },
      { itemId: 'hisn-79-1', target: 1 },
      { itemId: 'hisn-80-1', target: 4 },
      { itemId: 'hisn-81-1', target: 1 },
      { itemId: 'hisn-82-1', target: 3 },
      { itemId: 'hisn-83-1', target: 7 },
      { itemId: 'hisn-84-1', target: 1 },
      { itemId: 'hisn-85-1', target: 1 },
      { itemId: 'hisn-86-1', target: 3 },
      { itemId: 'hisn-87-1', target: 3 },
      { itemId: 'hisn-88-1', target: 1 },
      { itemId: 'hisn-89-1', target: 1 },
      { itemId: 'hisn-90-1', target: 1 },
      { itemId: 'hisn-91-1', target: 100 },
      { itemId: 'hisn-92-1', target: 10 },
      { itemId: 'hisn-93-1', target: 100 },
      { itemId: 'hisn-94-1', target: 3 },
      { itemId: 'hisn-95-1', target: 1 },
      { itemId: 'hisn-96-1', target: 100 },
      { itemId: 'hisn-98-1', target: 10 },
      { itemId: 'hisn-69-1', target: 33, label: 'afterFajr' },
      { itemId: 'hisn-69-2', target: 33, label: 'afterFajr' },
      { itemId: 'hisn-69-3', target: 33, label: 'afterFajr' },
      { itemId: 'hisn-69-4', target: 1, label: 'afterFajr' },
    ],
    evening: [
      { itemId: 'hisn-75-1', target: 1 },
      { itemId: 'hisn-76-1', target: 3 },
      { itemId: 'hisn-76-2', target: 3 },
      { itemId: 'hisn-76-3', target: 3 },
      { itemId: 'hisn-77-2', target: 1 },
      { itemId: 'hisn-78-2', target: 1 },
      { itemId: 'hisn-79-1', target: 1 },
      { itemId: 'hisn-80-2', target: 4 },
      { itemId: 'hisn-81-2', target: 1 },
      { itemId: 'hisn-82-1', target: 3 },
      { itemId: 'hisn-83-1', target: 7 },
      { itemId: 'hisn-84-1', target: 1 },
      { itemId: 'hisn-85-1', target: 1 },
      { itemId: 'hisn-86-1', target: 3 },
      { itemId: 'hisn-87-1', target: 3 },
      { itemId: 'hisn-88-1', target: 1 },
      { itemId: 'hisn-89-2', target: 1 },
      { itemId: 'hisn-90-2', target: 1 },
      { itemId: 'hisn-91-1', target: 100 },
      { itemId: 'hisn-92-1', target: 10 },
      { itemId: 'hisn-97-1', target: 3 },
      { itemId: 'hisn-98-1', target: 10 },
    ],
    afterPrayer: [
      { itemId: 'hisn-66-1', target: 3 },
      { itemId: 'hisn-66-2', target: 1 },
      { itemId: 'hisn-67-1', target: 3 },
      { itemId: 'hisn-67-2', target: 1 },
      { itemId: 'hisn-68-1', target: 1 },
      { itemId: 'hisn-69-1', target: 33 },
      { itemId: 'hisn-69-2', target: 33 },
      { itemId: 'hisn-69-3', target: 33 },
      { itemId: 'hisn-69-4', target: 1 },
      {
        itemId: 'hisn-70-1',
        target: 1,
        targetsByPrayer: { fajr: 3, maghrib: 3 },
      },
      {
        itemId: 'hisn-70-2',
        target: 1,
        targetsByPrayer: { fajr: 3, maghrib: 3 },
      },
      {
        itemId: 'hisn-70-3',
        target: 1,
        targetsByPrayer: { fajr: 3, maghrib: 3 },
      },
      { itemId: 'hisn-71-1', target: 1 },
      { itemId: 'hisn-72-1', target: 10, prayers: ['fajr', 'maghrib'] },
      { itemId: 'hisn-73-1', target: 1, prayers: ['fajr'] },
    ],
    sleep: [
      { itemId: 'hisn-99-1', target: 3 },
      { itemId: 'hisn-99-2', target: 3 },
      { itemId: 'hisn-99-3', target: 3 },
      { itemId: 'hisn-100-1', target: 1 },
      { itemId: 'hisn-101-1', target: 1 },
      { itemId: 'hisn-102-1', target: 1 },
      { itemId: 'hisn-103-1', target: 1 },
      { itemId: 'hisn-104-1', target: 3 },
      { itemId: 'hisn-105-1', target: 1 },
      { itemId: 'hisn-106-1', target: 33 },
      { itemId: 'hisn-106-2', target: 33 },
      { itemId: 'hisn-106-3', target: 34 },
      { itemId: 'hisn-107-1', target: 1 },
      { itemId: 'hisn-108-1', target: 1 },
      { itemId: 'hisn-109-1', target: 1 },
      { itemId: 'hisn-110-1', target: 1 },
      { itemId: 'hisn-110-2', target: 1 },
      { itemId: 'hisn-111-1', target: 1 },
    ],
  };
