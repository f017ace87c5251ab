import fc from 'fast-check';
import { SYNC_PROVIDERS, SyncError } from '../../../libs/core/sync';
import { DAY_MS } from '../../../libs/core/time';
import {
  deleteList,
  reorderLists,
  selectCustomLists,
  updateList,
} from '../../../libs/redux/adhkar';
import { updateAlerts } from '../../../libs/redux/alerts';
import { addBookmark } from '../../../libs/redux/quran';
import { addCounterList } from './testing/listActions';
import { startConnectedDevices, syncDevices } from './testing/SimulatedDevice';

const HISTORY_COUNT = 1000;
const CLOCK_OFFSETS_MS = [-DAY_MS / 2, 0, DAY_MS / 2];

/** `listIds` are the lists that the device has, except the shared counter's. */
const EDITS = {
  tap: (device, { counterListId }) => device.tapFirstItem(counterListId, 1),
  createList: (device, { value }) => addCounterList(device, `List ${value}`),
  renameList: (device, { listId, value }) =>
    listId && device.dispatch(updateList(listId, { name: `Name ${value}` })),
  deleteList: (device, { listId }) =>
    listId && device.dispatch(deleteList(listId)),
  reorderLists: (device, { listIds }) =>
    device.dispatch(reorderLists(listIds.reverse())),
  addBookmark: (device, { value }) =>
    device.dispatch(addBookmark({ surah: 2, ayah: value + 1 })),
  changeAlert: (device, { value }) =>
    device.dispatch(updateAlerts(['maghrib'], { offsetMin: value })),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  value: fc.nat(30),
});
const faultArbitrary = fc.record({
  kind: fc.constantFrom(
    'none',
    'lostRequest',
    'lostReply',
    'crashBefore',
    'crashAfter',
    'edit',
  ),
  callIndex: fc.nat(5),
  edit: editArbitrary,
});
const deviceIndexArbitrary = fc.nat(2);
const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      deviceIndex: deviceIndexArbitrary,
      edit: editArbitrary,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      deviceIndex: deviceIndexArbitrary,
      isOnline: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      concurrentSyncs: fc.uniqueArray(
        fc.record({ deviceIndex: deviceIndexArbitrary, fault: faultArbitrary }),
        {
          minLength: 1,
          maxLength: 3,
          selector: sync => sync.deviceIndex,
        },
      ),
    }),
  },
);

/** Applies edits, and logs each version and tap that reached device storage. */
class EditLog {
  versionsByKey = {};
  tapCountByDay = new Map();

  constructor(counterListId) {
    this.counterListId = counterListId;
  }

  logVersions(records, previousRecords = {}) {
    for (const [key, record] of Object.entries(records)) {
      if (record !== previousRecords[key])
        (this.versionsByKey[key] ??= []).push(record);
    }
  }

  async applyEdit(device, { name, value }) {
    const { counterListId } = this;
    const previousRecords = device.getRecords();
    const listIds = device
      .select(selectCustomLists)
      .map(list => list.id)
      .filter(id => id !== counterListId);
    EDITS[name](device, {
      counterListId,
      listIds,
      listId: listIds[value % listIds.length],
      value,
    });
    await device.persistence.flushWrites();
    this.logVersions(device.getRecords(), previousRecords);
    const day = Math.floor(device.platform.clock.getTime() / DAY_MS);
    if (name === 'tap')
      this.tapCountByDay.set(day, (this.tapCountByDay.get(day) ?? 0) + 1);
  }
}

async function syncWithFault(
  device,
  { kind, callIndex, edit },
  editLog,
  faultCounts,
) {
  let callCount = 0;
  const isCrash = kind.startsWith('crash');
  device.interceptCall = async ({ isRemote }, runCall) => {
    if (kind === 'none' || !(isRemote || isCrash) || callCount++ !== callIndex)
      return runCall();
    faultCounts[kind]++;
    if (kind === 'edit') return editLog.applyEdit(device, edit).then(runCall);
    if (kind === 'lostReply' || kind === 'crashAfter') await runCall();
    if (isCrash) device.killProcess();
    throw new SyncError('unreachable');
  };
  await device.runSync();
  await device.persistence.flushWrites().catch(() => undefined);
  device.interceptCall = undefined;
  if (!device.platform) await device.startProcess();
}

function expectConvergence(devices, editLog) {
  const [records, ...otherRecords] = devices.map(device => device.getRecords());
  expect(otherRecords).toEqual([records, records]);
  expect(Object.keys(records).sort()).toEqual(
    Object.keys(editLog.versionsByKey).sort(),
  );
  for (const [key, versions] of Object.entries(editLog.versionsByKey)) {
    const latestVersions = versions.filter(version =>
      versions.every(other => other.updatedAt <= version.updatedAt),
    );
    expect(latestVersions).toContainEqual(records[key]);
  }
  for (const [day, tapCount] of editLog.tapCountByDay) {
    expect(
      devices[0].getFirstItemCount(editLog.counterListId, day * DAY_MS),
    ).toBe(tapCount);
  }
}

async function runHistory(provider, steps, faultCounts) {
  const devices = await startConnectedDevices(provider, 3);
  const editLog = new EditLog(addCounterList(devices[0], 'Shared'));
  editLog.logVersions(devices[0].getRecords());
  for (const [index, device] of devices.entries()) {
    await device.runSync();
    device.clockOffsetMs = CLOCK_OFFSETS_MS[index];
  }
  for (const { deviceIndex, edit, isOnline, concurrentSyncs = [] } of steps) {
    if (edit) await editLog.applyEdit(devices[deviceIndex], edit);
    if (isOnline !== undefined)
      devices[deviceIndex].controls.isOnline.set(isOnline);
    await Promise.all(
      concurrentSyncs.map(sync =>
        syncWithFault(
          devices[sync.deviceIndex],
          sync.fault,
          editLog,
          faultCounts,
        ),
      ),
    );
  }
  devices.forEach(device => device.controls.isOnline.set(true));
  await syncDevices(...devices);
  jest.clearAllTimers();
  expectConvergence(devices, editLog);
}

jest.useFakeTimers();

test(`three devices converge in ${HISTORY_COUNT} histories, and lose an edit only to a later one`, async () => {
  const faultCounts = {
    lostRequest: 0,
    lostReply: 0,
    crashBefore: 0,
    crashAfter: 0,
    edit: 0,
  };
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SYNC_PROVIDERS),
      fc.array(stepArbitrary, { minLength: 12, maxLength: 30 }),
      (provider, steps) => runHistory(provider, steps, faultCounts),
    ),
    { seed: 1448, numRuns: HISTORY_COUNT, unbiased: true },
  );
  expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(
    HISTORY_COUNT / 2,
  );
}, 600_000);
