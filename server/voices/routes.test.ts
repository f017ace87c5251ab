import { createHash } from 'node:crypto';
import { voiceListSchema } from '../../libs/core/api';
import { expectError } from '../testing/responses';
import { setUpTestServer } from '../testing/startTestServer';

const server = setUpTestServer();
let voices;

beforeAll(async () => {
  voices = voiceListSchema.parse(
    (await server.sendRequest('GET /voices')).body,
  );
});

async function downloadFile(path, headers = {}, method = 'GET') {
  const response = await fetch(`${server.url}/voices${path}`, {
    headers,
    method,
  });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    data: Buffer.from(await response.arrayBuffer()),
  };
}

test('each listed file downloads without sign-in and matches its checksum', async () => {
  expect(voices.map(voice => voice.kind)).toEqual(['full', 'fajr']);
  for (const file of voices.flatMap(voice => [voice, voice.clip])) {
    const { data, headers } = await downloadFile(`/${file.remoteKey}`);
    expect(createHash('sha256').update(data).digest('hex')).toBe(file.sha256);
    expect(headers).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': 'public, max-age=31536000, immutable',
      'content-length': String(file.sizeBytes),
      'content-type': 'audio/wav',
    });
  }
});

test.each([
  ['bytes=0-99', 0, 100],
  ['bytes=1000-', 1000, undefined],
  ['bytes=-50', -50, undefined],
])('serves the range %s', async (range, start, end) => {
  const path = `/${voices[0].remoteKey}`;
  const expected = (await downloadFile(path)).data.subarray(start, end);
  const { status, data } = await downloadFile(path, { range });
  expect([status, data.equals(expected)]).toEqual([206, true]);
});

test('a range past the end gets a 416 that is not cached', async () => {
  const [{ remoteKey, sizeBytes }] = voices;
  expect(
    await downloadFile(`/${remoteKey}`, { range: `bytes=${sizeBytes}-` }),
  ).toMatchObject({
    status: 416,
    headers: {
      'content-range': `bytes */${sizeBytes}`,
      'cache-control': 'no-store',
    },
  });
});

test('the list and the files answer their own ETag with 304', async () => {
  for (const path of ['', `/${voices[0].remoteKey}`]) {
    const { headers } = await downloadFile(path, {}, 'HEAD');
    const { status } = await downloadFile(path, {
      'if-none-match': headers.etag,
    });
    expect(status).toBe(304);
  }
});

test.each(['missing.m4a', 'voices.json', '.%2Fvoices.json', '%00', '%E0%A4'])(
  '/voices/%s is not found',
  async remoteKey => {
    const response = await server.sendRequest(`GET /voices/${remoteKey}`);
    expectError(response, 404, 'notFound');
  },
);
