import type { StoredRecord } from '../../core/records';

/** The migration at index `n` converts a record of format version `n + 1` to version `n + 2`. */
const MIGRATIONS: readonly ((record: StoredRecord) => StoredRecord)[] = [];

export const RECORD_FORMAT_VERSION = MIGRATIONS.length + 1;

/** `record.data` is not validated yet: the current schema applies only to the result. */
export function migrateRecord(
  record: StoredRecord,
  version: number,
): StoredRecord {
  return MIGRATIONS.slice(version - 1).reduce(
    (result, migrate) => migrate(result),
    record,
  );
}
