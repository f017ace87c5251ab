import type { RecordDefinitions } from '../records/definition';

export const quranRecordDefinitions = {} satisfies RecordDefinitions;
