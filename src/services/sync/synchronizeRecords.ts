import { SINGLETON_ID } from '../../../libs/core/records';
import {
  createCheckpoint,
  isCheckpointValid,
  planSync,
  SyncError,
  type SyncCheckpoint,
  type SyncProvider,
} from '../../../libs/core/sync';
import {
  recordsStored,
  selectRecordData,
  writeRecord,
} from '../../../libs/redux/records';
import {
  selectConnection,
  selectSyncedRecords,
  updateConnection,
} from '../../../libs/redux/sync';
import type { RootState } from '../../../libs/redux/types';
import type { ServiceContext } from '../context';
import type { SyncTransport } from './transport';

interface SyncOptions {
  provider: SyncProvider;
  transport: SyncTransport;
  /** Runs at the moment when every change so far is part of this sync. */
  onMerge: () => void;
}

function selectValidCheckpoint(
  state: RootState,
  now: number,
): SyncCheckpoint | undefined {
  const checkpoint = selectRecordData(state, 'syncCheckpoint', SINGLETON_ID);
  return checkpoint &&
    isCheckpointValid(checkpoint, selectSyncedRecords(state, now), now)
    ? checkpoint
    : undefined;
}

/**
 * Pulls, merges and pushes once, and resolves to the number of skipped records. Each step is in
 * device storage before the next begins, so a crash at any point only repeats work.
 */
export async function synchronizeRecords(
  { store, persistence, platform }: ServiceContext,
  { provider, transport, onMerge }: SyncOptions,
): Promise<number> {
  const now = platform.clock.getTime();
  const { login, remote } = selectConnection(store.getState(), provider);
  const checkpoint = remote && selectValidCheckpoint(store.getState(), now);
  const pull = await transport.pullRecords(checkpoint?.cursor);

  const { generationId, cursor } = pull;
  if (!remote) {
    store.dispatch(
      updateConnection(provider, { remote: { login, generationId } }),
    );
    await persistence.flushWrites();
  } else if (remote.generationId !== generationId) {
    throw new SyncError('remoteErased');
  }

  const plan = planSync({
    localRecords: selectSyncedRecords(store.getState(), now),
    pulledRecords: pull.records,
    checkpoint,
    now,
  });
  store.dispatch(recordsStored(plan.recordsToStore));
  onMerge();
  await persistence.flushWrites();

  const skippedRecordCount =
    pull.skippedRecordCount + (await pull.pushRecords(plan));
  if (plan.hasFutureRecords) throw new SyncError('clockMismatch');

  // The cursor stays before a skipped record, which a later release may be able to read.
  const hasProgress = pull.records.length + plan.changedRecords.length > 0;
  if (cursor !== undefined && hasProgress && skippedRecordCount === 0) {
    const nextCheckpoint = createCheckpoint(cursor, plan.allRecords, now);
    if (nextCheckpoint)
      store.dispatch(
        writeRecord('syncCheckpoint', SINGLETON_ID, nextCheckpoint),
      );
  }
  return skippedRecordCount;
}
