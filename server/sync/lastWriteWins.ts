import { compareRecordVersions } from '../../libs/core/api';
import type { StoredRecord } from '../../libs/core/records/envelope';
import type { RecordRow } from './pushQueries';

/** Keeps the winning version of each record that occurs more than once. */
export function removeDuplicates(uploads: StoredRecord[]): StoredRecord[] {
  const winners = new Map<string, StoredRecord>();
  for (const record of uploads) {
    const key = `${record.type}/${record.id}`;
    const duplicate = winners.get(key);
    if (!duplicate || compareRecordVersions(record, duplicate) > 0)
      winners.set(key, record);
  }
  return [...winners.values()];
}

/** Returns the uploads that beat the stored version at their index, and the change in size. */
export function resolveConflicts(
  uploads: StoredRecord[],
  storedJsons: (string | null)[],
): { rows: RecordRow[]; addedBytes: number } {
  const rows: RecordRow[] = [];
  let addedBytes = 0;
  for (const [index, record] of uploads.entries()) {
    const storedJson = storedJsons[index];
    const stored = storedJson && (JSON.parse(storedJson) as StoredRecord);
    if (stored && compareRecordVersions(record, stored) <= 0) continue;
    const json = JSON.stringify(
      record.deleted ? { ...record, data: null } : record,
    );
    rows.push({ type: record.type, id: record.id, json });
    addedBytes += Buffer.byteLength(json) - Buffer.byteLength(storedJson ?? '');
  }
  return { rows, addedBytes };
}
