import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { openWebDavDrive } from './openWebDavDrive';
import { testDriveContract } from './testing/testDriveContract';

const LOGIN = { username: 'amina', password: 'şifre пароль' };

async function startRclone(directory) {
  const childProcess = spawn('rclone', [
    ...['serve', 'webdav', directory, '--config', '', '--addr', '127.0.0.1:0'],
    ...[
      '--baseurl',
      '/dav',
      '--user',
      LOGIN.username,
      '--pass',
      LOGIN.password,
    ],
  ]);
  await once(childProcess, 'spawn');
  const exit = once(childProcess, 'exit');
  const stopDrive = () => {
    childProcess.kill();
    return exit;
  };
  for await (const line of createInterface(childProcess.stderr)) {
    const [url] = /http:\/\/127\.0\.0\.1:\d+\/dav/.exec(line) ?? [];
    if (url)
      return {
        openDrive: openWebDavDrive,
        credential: { url, ...LOGIN },
        stopDrive,
      };
  }
  throw new Error('rclone exited without printing its URL');
}

describe('rclone serve webdav', () => {
  let directory, drive;

  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'wird-webdav-'));
    drive = await startRclone(directory);
  });

  afterEach(async () => {
    await drive.stopDrive();
    await rm(directory, { recursive: true });
  });

  testDriveContract(() => drive);
});

test.each([
  [200, '<!doctype html><html><body>Sign in</body></html>', 'invalidDriveUrl'],
  [200, '', 'invalidDriveUrl'],
  [405, '', 'invalidDriveUrl'],
  [429, '', 'rateLimited'],
  [503, '', 'refused'],
  [507, '', 'quotaExceeded'],
])('status %i with body %j is rejected as %s', async (status, body, code) => {
  const server = createServer((_request, response) =>
    response.writeHead(status).end(body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  await expect(
    openWebDavDrive({ url, ...LOGIN })
      .listFiles()
      .finally(() => server.close().closeAllConnections()),
  ).rejects.toMatchObject({ code });
});
