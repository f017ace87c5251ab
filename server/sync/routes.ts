import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { z } from 'zod';
import { MAX_SYNC_BYTES, pushRequestSchema } from '../../libs/core/api';
import { requireSession, type SessionEnv } from '../auth/sessions';
import type { ServerContext } from '../context';
import { rejectInvalidInput, requireJsonBody } from '../http/validation';
import { createPageReader } from './createPageReader';
import { createRecordWriter } from './createRecordWriter';
import { eraseRecords } from './eraseRecords';

const pullQuerySchema = z.object({
  since: z
    .string()
    // The unescaped `+` of an offset arrives as a space.
    .transform(text => text.replace(' ', '+'))
    .pipe(z.iso.datetime({ offset: true }).or(z.literal('')))
    .optional(),
});

export function createSyncRoutes(context: ServerContext): Hono<SessionEnv> {
  const readPage = createPageReader(context.database);
  const pushRecords = createRecordWriter(context);
  const routes = new Hono<SessionEnv>();
  routes.use('/sync', requireSession(context));

  routes.get(
    '/sync',
    zValidator('query', pullQuerySchema, rejectInvalidInput),
    async http => {
      const { since } = http.req.valid('query');
      const page = await readPage(
        http.get('session'),
        since ? Date.parse(since) : 0,
      );
      return http.body(page, 200, { 'Content-Type': 'application/json' });
    },
  );

  routes.put(
    '/sync',
    requireJsonBody(MAX_SYNC_BYTES),
    zValidator('json', pushRequestSchema, rejectInvalidInput),
    async http =>
      http.json(await pushRecords(http.get('session'), http.req.valid('json'))),
  );

  routes.delete('/sync', async http => {
    const { accountId } = http.get('session');
    return http.json(await eraseRecords(context.database, accountId));
  });

  return routes;
}
