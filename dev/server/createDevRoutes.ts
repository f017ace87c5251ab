import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import type { CaughtMail } from './startMailCatcher';

/** `/dev/sounds` stands in for the phone's bundle; the first directory that has a file serves it. */
export function createDevRoutes(
  mails: CaughtMail[],
  soundDirectories: string[],
): Hono {
  const routes = new Hono();
  routes.get('/dev/mail', http => http.json(mails));
  for (const root of soundDirectories) {
    routes.get(
      '/dev/sounds/:fileName',
      serveStatic({
        root,
        rewriteRequestPath: requestPath => path.posix.basename(requestPath),
        onFound: (_filePath, http) => http.header('Content-Type', 'audio/wav'),
      }),
    );
  }
  return routes;
}
