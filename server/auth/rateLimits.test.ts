import { createUniqueEmail } from '../../dev/server/apiRequests';
import { HOUR_MS, MINUTE_MS } from '../../libs/core/time/dates';
import { countStatuses, expectError } from '../testing/responses';
import { setUpTestServer } from '../testing/startTestServer';

const server = setUpTestServer({
  EMAIL_CODES_PER_HOUR: '2',
  EMAIL_CODES_PER_DAY: '3',
  ADDRESS_CODES_PER_HOUR: '8',
  ADDRESS_ATTEMPTS_PER_HOUR: '4',
});

beforeEach(() => server.queryRows('delete from rate_limit_windows'));

function requestCode(email, instance = server, forwardedFor = '') {
  return instance.sendRequest('POST /auth/request-code', {
    body: { email },
    headers: { 'X-Forwarded-For': forwardedFor },
  });
}

test('the limit per email holds across instances and spellings', async () => {
  const instances = [server, await server.addInstance()];
  const mailCount = server.mails.length;
  const statuses = await countStatuses(8, index =>
    requestCode(
      index < 4 ? 'a@example.com' : ' A@Example.com',
      instances[index % 2],
    ),
  );
  expect(statuses).toEqual({ 200: 2, 429: 6 });
  expect(server.mails).toHaveLength(mailCount + 2);
});

test('Retry-After gives the end of the hourly, then of the daily window', async () => {
  const email = createUniqueEmail();
  await countStatuses(2, () => requestCode(email));
  server.clock.now += 45 * MINUTE_MS;
  const refusal = await requestCode(email);
  expectError(refusal, 429, 'rateLimited');
  expect(refusal.headers.get('Retry-After')).toBe('900');

  server.clock.now += 15 * MINUTE_MS;
  expect((await requestCode(email)).status).toBe(200);
  const { retryAfterSeconds } = (await requestCode(email)).body.error;
  expect(retryAfterSeconds * 1000).toBe(23 * HOUR_MS);
});

test('a refused request leaves the last code valid', async () => {
  const email = createUniqueEmail();
  await requestCode(email);
  const code = await server.requestCode(email);
  expect((await requestCode(email)).status).toBe(429);
  const body = { email, code };
  expect((await server.sendRequest('POST /auth/verify', { body })).status).toBe(
    200,
  );
});

test('attempts are limited per address, whatever the email', async () => {
  const statuses = await countStatuses(6, () =>
    server.sendRequest('POST /auth/verify', {
      body: { email: createUniqueEmail(), code: '123456' },
    }),
  );
  expect(statuses).toEqual({ 401: 4, 429: 2 });
});

test.each([
  ['', { 200: 8, 429: 2 }],
  ['192.0.2.1', { 200: 8, 429: 2 }],
  ['127.0.0.0/8', { 200: 10 }],
])(
  'with TRUSTED_PROXIES "%s", ten forwarded addresses get %j',
  async (TRUSTED_PROXIES, expected) => {
    const instance = await server.addInstance({ TRUSTED_PROXIES });
    const statuses = await countStatuses(10, index =>
      requestCode(createUniqueEmail(), instance, `203.0.113.${index}`),
    );
    expect(statuses).toEqual(expected);
  },
);
