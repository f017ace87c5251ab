import { createUniqueEmail } from '../../../dev/server/apiRequests';
import { findLatestCode } from '../../../dev/server/startMailCatcher';
import { DAY_MS } from '../../../libs/core/time';
import { updateSettings, writeRecords } from '../../../libs/redux/records';
import { selectUsedProviders } from '../../../libs/redux/sync';
import { setUpTestServer } from '../../../server/testing/startTestServer';
import { addCounterList } from './testing/listActions';
import { createNetwork, startDevice } from './testing/SimulatedDevice';

const server = setUpTestServer();
let network, email, phone;

async function signIn(device, address = email) {
  await device.sync.requestSignInCode(address);
  await device.sync.connectAccount(
    address,
    findLatestCode(server.mails, address),
  );
  await device.sync.activateProvider('account');
  return device.runSync();
}

async function startTablet(address) {
  const tablet = await startDevice(network);
  await signIn(tablet, address);
  return tablet;
}

beforeEach(async () => {
  network = {
    ...createNetwork('account'),
    now: server.clock.now,
    serverUrl: server.url,
    httpAdapter: undefined,
  };
  email = createUniqueEmail();
  phone = await startDevice(network);
  addCounterList(phone, 'Friday');
});

test('the code arrives in the language of the app, and a wrong one leaves it signed out', async () => {
  phone.dispatch(updateSettings('appearance', { language: 'ru' }));
  await phone.sync.requestSignInCode(email);
  expect(server.mails.at(-1).text).toMatch(/код/i);
  const state = phone.store.getState();
  const wrongCode = findLatestCode(server.mails, email).replace(
    /\d$/,
    digit => (Number(digit) + 1) % 10,
  );
  await expect(
    phone.sync.connectAccount(email, wrongCode),
  ).rejects.toMatchObject({ code: 'invalidCode' });
  expect(phone.store.getState()).toBe(state);
});

test('2,500 records of 5 MB cross in batches and pages, and then a sync is one request', async () => {
  const data = { source: 'custom', text: 'ذ'.repeat(1000) };
  phone.dispatch(
    writeRecords(
      Array.from({ length: 2500 }, (_, index) => ({
        type: 'customItem',
        id: `${index % 10}-${index}`,
        data,
      })),
    ),
  );
  expect(await signIn(phone)).toMatchObject({ status: 'idle' });
  const tablet = await startTablet();
  expect(tablet.getRecords()).toEqual(phone.getRecords());

  const replies = [];
  tablet.interceptCall = async ({ isRemote }, runCall) => {
    const result = await runCall();
    if (isRemote) replies.push(JSON.parse(result.data));
    return result;
  };
  await tablet.runSync();
  expect(replies).toMatchObject([{ records: [] }]);
});

test('one invalid record is skipped and reported', async () => {
  const [record] = Object.values(phone.getRecords());
  await server.pushRecords(await server.signIn(email), [
    { ...record, type: 'bookmark', data: { surah: 115 } },
  ]);
  await signIn(phone);
  const tablet = await startTablet();
  expect(await tablet.runSync()).toMatchObject({
    status: 'idle',
    skippedRecordCount: 1,
  });
  expect(tablet.getListNames()).toEqual(['Friday']);
});

test('an expired token sets needsReauth, and signing in again sends what waited', async () => {
  await signIn(phone);
  server.clock.now = network.now += 365 * DAY_MS;
  addCounterList(phone, 'Travel');
  expect(await phone.runSync()).toMatchObject({ status: 'needsReauth' });
  expect(await signIn(phone)).toMatchObject({ status: 'idle' });
  expect((await startTablet()).getListNames()).toEqual(['Friday', 'Travel']);
});

test('a clock a year ahead is refused until it moves back', async () => {
  phone.clockOffsetMs = 365 * DAY_MS;
  addCounterList(phone, 'Travel');
  expect(await signIn(phone)).toMatchObject({ errorMessage: 'clockAhead' });
  phone.clockOffsetMs = 0;
  await phone.runSync();
  expect((await startTablet()).getListNames()).toEqual(['Friday', 'Travel']);
});

test('a different account receives nothing until the upload is confirmed', async () => {
  await signIn(phone);
  await phone.sync.disconnectProvider('account');
  const otherEmail = createUniqueEmail();
  expect(await signIn(phone, otherEmail)).toMatchObject({
    errorMessage: 'differentLogin',
  });
  const tablet = await startTablet(otherEmail);
  expect(tablet.getRecords()).toEqual({});
  await phone.sync.confirmUpload();
  await phone.runSync();
  await tablet.runSync();
  expect(tablet.getListNames()).toEqual(['Friday']);
});

test('deleting all data empties the account, revokes the token and suspends the other device', async () => {
  await signIn(phone);
  const tablet = await startTablet();
  const token = await phone.platform.secureStorage.getSecret('account');
  const calls = [];
  phone.interceptCall = (_call, runCall) => calls[calls.push(runCall()) - 1];
  await phone.sync.deleteAllData('everywhere');
  await Promise.all(calls);
  expect((await server.sendRequest('GET /sync', { token })).status).toBe(401);
  expect(await tablet.runSync()).toMatchObject({
    errorMessage: 'remoteErased',
  });
  expect((await startTablet()).getRecords()).toEqual({});
});

test('deleting the account keeps local records and signs out every device', async () => {
  await signIn(phone);
  const tablet = await startTablet();
  await phone.sync.deleteAccount();
  expect(phone.select(selectUsedProviders)).toEqual([]);
  expect(phone.getListNames()).toEqual(['Friday']);
  expect(await tablet.runSync()).toMatchObject({ status: 'needsReauth' });
  expect(await signIn(tablet)).toMatchObject({ errorMessage: 'remoteErased' });
});
