import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expectError } from '../testing/responses';
import { setUpTestServer } from '../testing/startTestServer';
import { isTlsRequired } from './mail';

const server = setUpTestServer({ EMAIL_CODES_PER_HOUR: '2' });

test('a refused mail costs neither the earlier code nor the limit, and its recipient is not logged', async () => {
  const email = 'amina@example.com';
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, finish) =>
      finish(new Error(`No mailbox ${address}`)),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  try {
    const instance = await server.addInstance({
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    });
    const body = { email, code: await server.requestCode(email) };
    for (let attempt = 0; attempt < 3; attempt += 1) {
      const response = await instance.sendRequest('POST /auth/request-code', {
        body,
      });
      expectError(response, 502, 'mailFailed');
    }
    expect(instance.logLines.join()).toContain('"smtpStatus":550');
    expect(instance.logLines.join()).not.toContain('amina');
    expect(
      (await server.sendRequest('POST /auth/verify', { body })).status,
    ).toBe(200);
  } finally {
    await new Promise(resolve => smtpServer.close(resolve));
  }
});

test.each([
  ['smtp://user:password@mail.example.com:587', true],
  ['smtp://mail.example.com?requireTLS=false', false],
  ['smtp://localhost:25', false],
  ['smtp://[::1]:25', false],
])('isTlsRequired(%s) is %s', (smtpUrl, expected) => {
  expect(isTlsRequired(smtpUrl)).toBe(expected);
});
