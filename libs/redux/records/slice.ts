import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RecordKey, StoredRecord } from '../../core/records';

/** The records of one type by id, tombstones included. */
export type RecordTable<Data = unknown> = Readonly<
  Record<string, StoredRecord<Data>>
>;
export type RecordTables = Readonly<Record<string, RecordTable>>;

export interface RecordsState {
  tables: RecordTables;
}

/** Stores records exactly as given. Local edits go through `writeRecords`, which dates them. */
export const recordsStored =
  createAction<readonly StoredRecord[]>('records/stored');
/** Drops records without leaving tombstones. */
export const recordsRemoved =
  createAction<readonly RecordKey[]>('records/removed');
export const recordsCleared = createAction('records/cleared');

/** Copies only the tables that `keys` name, so that selectors on other types stay memoised. */
function updateTables<Key extends RecordKey>(
  state: RecordsState,
  keys: readonly Key[],
  updateTable: (table: Record<string, StoredRecord>, key: Key) => void,
): RecordsState {
  if (keys.length === 0) return state;
  const changedTables: Record<string, Record<string, StoredRecord>> = {};
  for (const key of keys) {
    updateTable(
      (changedTables[key.type] ??= { ...state.tables[key.type] }),
      key,
    );
  }
  return { tables: { ...state.tables, ...changedTables } };
}

export function reduceRecords(
  state: RecordsState = { tables: {} },
  action: UnknownAction,
): RecordsState {
  if (recordsStored.match(action)) {
    return updateTables(state, action.payload, (table, record) => {
      table[record.id] = record;
    });
  }
  if (recordsRemoved.match(action)) {
    return updateTables(state, action.payload, (table, key) => {
      delete table[key.id];
    });
  }
  return recordsCleared.match(action) ? { tables: {} } : state;
}
