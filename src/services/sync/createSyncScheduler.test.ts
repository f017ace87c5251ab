import { updateSettings } from '../../../libs/redux/records';
import { selectSyncState } from '../../../libs/redux/sync';
import { addCounterList } from './testing/listActions';
import { startConnectedDevices } from './testing/SimulatedDevice';

jest.useFakeTimers();

let phone, tablet, listId, methods;

/** Advances the timers, and returns the method of each request that was sent meanwhile. */
async function collectRequests(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return methods.splice(0);
}

beforeEach(async () => {
  [phone, tablet] = await startConnectedDevices('account');
  listId = addCounterList(phone, 'Friday');
  methods = [];
  phone.interceptCall = ({ isRemote, args }, runCall) => {
    if (isRemote) methods.push(args[0].method);
    return runCall();
  };
  phone.sync.handleForeground();
  expect(await collectRequests(1000)).toEqual(['get', 'put']);
});

test('an edit is sent after two seconds', async () => {
  addCounterList(phone, 'Travel');
  expect(await collectRequests(1999)).toEqual([]);
  expect(await collectRequests(1)).toEqual(['get', 'put']);
});

test('100 taps in ten seconds cause one sync', async () => {
  for (let index = 0; index < 100; index++) {
    phone.tapFirstItem(listId, 1);
    expect(await collectRequests(100)).toEqual([]);
  }
  expect(await collectRequests(60_000)).toEqual(['get', 'put']);
});

test('leaving the app sends pending taps at once', async () => {
  phone.tapFirstItem(listId, 1);
  phone.controls.isForeground.set(false);
  expect(await collectRequests(0)).toEqual(['get', 'put']);
});

test('neither a device-only change nor a pulled record starts a sync', async () => {
  addCounterList(tablet, 'Travel');
  await tablet.runSync();
  await phone.runSync();
  phone.dispatch(updateSettings('appearance', { accent: 'blue' }));
  expect(await collectRequests(60_000)).toEqual(['get']);
});

test('a failure sets error and is retried on the next open', async () => {
  phone.controls.isOnline.set(false);
  addCounterList(phone, 'Travel');
  expect(await collectRequests(60_000)).toEqual(['get']);
  expect(phone.select(selectSyncState)).toMatchObject({
    status: 'error',
    errorMessage: 'unreachable',
  });
  phone.controls.isOnline.set(true);
  phone.sync.handleForeground();
  expect(await collectRequests(1000)).toEqual(['get', 'put']);
  expect(phone.select(selectSyncState).status).toBe('idle');
});
