import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  recordDefinitions,
  SINGLETON_ID,
  type RecordData,
  type RecordType,
  type SettingsType,
  type StoredRecord,
} from '../../core/records';
import type { RootState } from '../types';
import type { RecordTable } from './slice';

export interface LiveRecord<Type extends RecordType> extends StoredRecord {
  data: RecordData<Type>;
}

const EMPTY_TABLE: RecordTable = {};

const filterLiveRecords = weakMapMemoize((table: RecordTable) =>
  Object.values(table).filter(record => !record.deleted),
);

const getDefaultSettings = weakMapMemoize((type: SettingsType): unknown =>
  recordDefinitions[type].schema.parse({}),
);

/** Every record passes its type's schema before it enters the store. */
export function selectTable<Type extends RecordType>(
  state: RootState,
  type: Type,
): RecordTable<RecordData<Type>> {
  return (state.records.tables[type] ?? EMPTY_TABLE) as RecordTable<
    RecordData<Type>
  >;
}

/** Returns the same array until a record of `type` changes. */
export function selectLiveRecords<Type extends RecordType>(
  state: RootState,
  type: Type,
): readonly LiveRecord<Type>[] {
  return filterLiveRecords(selectTable(state, type)) as LiveRecord<Type>[];
}

/** Returns undefined for a missing or deleted record. */
export function selectRecordData<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string,
): RecordData<Type> | undefined {
  return selectTable(state, type)[id]?.data ?? undefined;
}

export function selectSettings<Type extends SettingsType>(
  state: RootState,
  type: Type,
  id = SINGLETON_ID,
): RecordData<Type> {
  return (
    selectRecordData(state, type, id) ??
    (getDefaultSettings(type) as RecordData<Type>)
  );
}
