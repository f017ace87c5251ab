export type SyncCapabilities = object;
