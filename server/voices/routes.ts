import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { etag } from 'hono/etag';
import { readVoiceList } from '../../content/voices/voiceDirectory';
import type { VoiceFile } from '../../libs/core/api';

function serveVoiceFile(
  directory: string,
  { remoteKey, sha256 }: VoiceFile,
): MiddlewareHandler {
  return serveStatic({
    path: path.join(directory, remoteKey),
    onFound: (_filePath, http) => {
      const isWav = remoteKey.endsWith('.wav');
      http.header('Content-Type', isWav ? 'audio/wav' : 'audio/mp4');
      http.header('Accept-Ranges', 'bytes');
      http.header('Cache-Control', 'public, max-age=31536000, immutable');
      http.header('ETag', `"${sha256}"`);
    },
  });
}

/** Each listed file has its own route, so no part of a request becomes a file path. */
export function createVoiceRoutes(directory: string): Hono {
  const voices = readVoiceList(directory);
  const routes = new Hono();
  routes.get('/voices', etag(), http =>
    http.json(voices, 200, { 'Cache-Control': 'no-cache' }),
  );
  for (const file of voices.flatMap(voice => [voice, voice.clip])) {
    routes.get(
      `/voices/${file.remoteKey}`,
      etag(),
      serveVoiceFile(directory, file),
    );
  }
  return routes;
}
