import { lockAccounts } from './testing/accountLock';
import { createRecord } from './testing/records';
import { expectError } from './testing/responses';
import { setUpTestServer } from './testing/startTestServer';

const server = setUpTestServer();

test('the health route answers, and replies are not cached', async () => {
  const { body, headers } = await server.sendRequest('GET /health');
  expect(body).toEqual({ status: 'ok' });
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('a database connection lost during a write gives 503, and the retry works', async () => {
  const token = await server.signIn();
  const lock = await lockAccounts(server.context.config.DATABASE_URL);
  const response = server.pushRecords(token, [createRecord('a')]);
  await lock.waitForWriter();
  await lock.disconnectWriter();
  expectError(await response.finally(lock.release), 503, 'unavailable');
  expect((await server.pushRecords(token, [createRecord('a')])).status).toBe(
    200,
  );
});

test('logs hold no email, code, token or record, even for a failed query', async () => {
  const token = await server.signIn('private@example.com');
  const code = await server.requestCode('private@example.com');
  await server.sendRequest(`GET /private@example.com?token=${token}`);
  await server.queryRows(`alter table records add check (id <> 'private')`);
  const response = await server.pushRecords(token, [
    createRecord('\n    at private'),
    createRecord('private'),
  ]);

  expectError(response, 500, 'internalError');
  const output = server.logLines.join() + JSON.stringify(response.body);
  expect(output).toContain('"route":"/sync","status":500');
  expect(output).toContain('"code":"23514"');
  expect(output).not.toContain(token);
  expect(output).not.toMatch(
    new RegExp(`(?<!/)private|(?<!"pid":)\\b${code}\\b`),
  );
});
