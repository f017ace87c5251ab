import { DAY_MS } from '../../libs/core/time/dates';
import { createRecord, createRecords } from '../testing/records';
import { countStatuses, expectError } from '../testing/responses';
import { setUpTestServer, START_TIME } from '../testing/startTestServer';

const server = setUpTestServer({ ACCOUNT_QUOTA_BYTES: '250000' });
let token;

beforeAll(async () => {
  token = await server.signIn();
});
beforeEach(() => server.sendRequest('DELETE /sync', { token }));

async function countRecords() {
  return (await server.pullPage(token)).records.length;
}

test.each([
  ['type', '7'],
  ['type', '"constructor"'],
  ['id', '""'],
  ['id', '"a\\u0000"'],
  ['id', '"a\\ud800"'],
  ['id', `"${'a'.repeat(257)}"`],
  ['updatedAt', '"yesterday"'],
  ['updatedAt', '"2027-02-30T00:00:00Z"'],
  ['updatedAt', '"0000-01-01T00:00:00+05:00"'],
  ['updatedAt', '1800000000000'],
  ['deleted', '"false"'],
  ['data', '[1e999]'],
  ['data', '['.repeat(65) + ']'.repeat(65)],
  ['data', '['.repeat(500_000) + ']'.repeat(500_000)],
])(
  'an invalid %s (case %#) is named and nothing is stored',
  async (field, json) => {
    const records = [
      createRecord('a'),
      createRecord('b', { [field]: 'VALUE' }),
    ];
    const body = JSON.stringify({ records }).replace('"VALUE"', json);
    const response = await server.sendRequest('PUT /sync', { token, body });
    expectError(response, 400, 'invalidRequest', `records.1.${field}`);
    expect(await countRecords()).toBe(0);
  },
);

test.each([
  ['', 'body'],
  ['{"records":[', 'body'],
  ['[]', 'body'],
  ['{}', 'records'],
  ['{"records":{}}', 'records'],
  ['{"records":[null]}', 'records.0'],
  ['{"records":[],"generationId":1}', 'generationId'],
])('the body %j is refused, naming %s', async (body, field) => {
  const response = await server.sendRequest('PUT /sync', { token, body });
  expectError(response, 400, 'invalidRequest', field);
});

test.each([
  'yesterday',
  '2027-13-01T00:00:00Z',
  '1800000000000',
  '%00',
  'a&since=b',
])('since=%s is refused', async since => {
  const response = await server.sendRequest(`GET /sync?since=${since}`, {
    token,
  });
  expectError(response, 400, 'invalidRequest', 'since');
});

test.each([
  ['0000-01-01T00:00:00Z', 1],
  ['2027-03-01T14:59:59%2B03:00', 1],
  ['2027-03-01T14:59:59+03:00', 1],
  ['2027-03-01T12:00:00.000001Z', 0],
  ['9999-12-31T23:59:59Z', 0],
])('since=%s finds %i records', async (since, expectedCount) => {
  const newToken = await server.signIn();
  await server.pushRecords(newToken, [createRecord('a')]);
  expect((await server.pullPage(newToken, since)).records).toHaveLength(
    expectedCount,
  );
});

test('a body of another media type is refused, naming the header', async () => {
  const response = await server.sendRequest('PUT /sync', {
    token,
    body: { records: [] },
    headers: { 'Content-Type': 'text/plain' },
  });
  expectError(response, 400, 'invalidRequest', 'Content-Type');
});

test('a record may be two days ahead, and no more', async () => {
  const pushAhead = leadMs =>
    server.pushRecords(token, [
      createRecord('a'),
      createRecord('b', {
        updatedAt: new Date(START_TIME + leadMs).toISOString(),
      }),
    ]);
  expectError(
    await pushAhead(2 * DAY_MS + 1),
    400,
    'clockAhead',
    'records.1.updatedAt',
  );
  expect(await countRecords()).toBe(0);
  expect((await pushAhead(2 * DAY_MS)).status).toBe(200);
});

test('a request may hold 1,000 records, and no more', async () => {
  const refusal = await server.pushRecords(token, createRecords(1001));
  expectError(refusal, 413, 'requestTooLarge', 'records');
  await server.pushRecords(token, createRecords(1000));
  expect(await countRecords()).toBe(1000);
});

test('a body over 2 MB is refused, with or without Content-Length', async () => {
  const records = [createRecord('a', { data: 'ذ'.repeat(1_000_000) })];
  expectError(
    await server.pushRecords(token, records),
    413,
    'requestTooLarge',
    'body',
  );

  const response = await fetch(`${server.url}/sync`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    body: new Blob([JSON.stringify({ records })]).stream(),
    duplex: 'half',
  });
  expect((await response.json()).error.code).toBe('requestTooLarge');
});

describe('the quota', () => {
  const records = createRecords(6, { data: 'ذ'.repeat(50_000) });
  const pushRecord = index => server.pushRecords(token, [records[index]]);

  test('refuses a whole request', async () => {
    const refusal = await server.pushRecords(token, records.slice(0, 3));
    expectError(refusal, 413, 'quotaExceeded');
    expect(await countRecords()).toBe(0);
  });

  test('holds for concurrent requests', async () => {
    expect(await countStatuses(6, pushRecord)).toEqual({ 200: 2, 413: 4 });
  });

  test('lets an account that is over it delete, and frees the space', async () => {
    await countStatuses(2, pushRecord);
    const strict = await server.addInstance({ ACCOUNT_QUOTA_BYTES: '10' });
    const tombstone = { ...records[0], deleted: true };
    expect((await strict.pushRecords(token, [tombstone])).status).toBe(200);
    expect((await pushRecord(2)).status).toBe(200);
  });
});
