import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { MAX_SYNC_BYTES, MAX_SYNC_RECORD_COUNT } from '../../libs/core/api';
import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import { records } from '../database/schema';

/** Returns the JSON of a `PullResponse` with the records received after `since` (epoch ms). */
type PageReader = (session: Session, since: number) => Promise<string>;

export function createPageReader(database: Database): PageReader {
  const size = sql`octet_length(${records.json})`;
  const candidates = database
    .select({
      json: records.json,
      receivedAt: records.receivedAt,
      offsetBytes:
        sql`sum(${size}) over (order by ${records.receivedAt} rows unbounded preceding) - ${size}`.as(
          'offset_bytes',
        ),
    })
    .from(records)
    .where(
      and(
        eq(records.accountId, sql.placeholder('accountId')),
        gt(records.receivedAt, sql.placeholder('since')),
        // Later records may belong to a later generation than the one read with the session.
        lte(records.receivedAt, sql.placeholder('lastReceivedAt')),
      ),
    )
    .orderBy(records.receivedAt)
    .limit(MAX_SYNC_RECORD_COUNT)
    .as('candidates');
  const pageQuery = database
    .select({ json: candidates.json, receivedAt: candidates.receivedAt })
    .from(candidates)
    .where(lt(candidates.offsetBytes, MAX_SYNC_BYTES))
    .orderBy(candidates.receivedAt)
    .prepare('read_page');

  return async ({ accountId, generationId, lastReceivedAt }, since) => {
    const rows =
      since < lastReceivedAt
        ? await pageQuery.execute({ accountId, since, lastReceivedAt })
        : [];
    const cursor = rows.at(-1)?.receivedAt ?? lastReceivedAt;
    // The stored JSON is joined as text; parsing it only to serialise it again would cost more than the query.
    return `{"records":[${rows.map(row => row.json).join()}],"nextCursor":"${new Date(cursor).toISOString()}","hasMore":${cursor < lastReceivedAt},"generationId":"${generationId}"}`;
  };
}
