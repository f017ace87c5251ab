import { and, eq, gt, lt, lte, max, sql } from 'drizzle-orm';
import { MAX_SYNC_BYTES, MAX_SYNC_RECORD_COUNT } from '../../libs/core/api';
import type { Database } from '../database/connection';
import { records, type AccountState } from '../database/schema';

/** Returns the JSON of a `PullResponse` with the records received after `since` (epoch ms). */
type PageReader = (account: AccountState, since: number) => Promise<string>;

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
    .select({
      json: sql<
        string | null
      >`string_agg(${candidates.json}, ',' order by ${candidates.receivedAt})`,
      cursor: max(candidates.receivedAt),
    })
    .from(candidates)
    .where(lt(candidates.offsetBytes, MAX_SYNC_BYTES))
    .prepare('read_page');

  return async ({ accountId, generationId, lastReceivedAt }, since) => {
    const [page] =
      since < lastReceivedAt
        ? await pageQuery.execute({ accountId, since, lastReceivedAt })
        : [];
    const cursor = page?.cursor ?? lastReceivedAt;
    // The records stay text: parsing them only to serialise them again costs more than the query.
    return `{"records":[${page?.json ?? ''}],"nextCursor":"${new Date(cursor).toISOString()}","hasMore":${cursor < lastReceivedAt},"generationId":"${generationId}"}`;
  };
}
