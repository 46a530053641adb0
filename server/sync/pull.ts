import type { PullQuery, PullResponse } from '../../contract/sync-protocol';
import type { Repository } from '../repository';
import { assertGeneration } from './generation';
import type { PageLimits } from './record-store';

/** A phone parses each page on its JavaScript thread. */
const PAGE_LIMITS: PageLimits = { maxCount: 1000, maxBytes: 1_000_000 };

/** Returns a `PullResponse` as JSON text, into which the stored records are copied unparsed. */
export async function pullPage(
  { records }: Repository,
  { userId, databaseGeneration }: { userId: string; databaseGeneration: string },
  query: PullQuery,
  limits = PAGE_LIMITS,
): Promise<string> {
  assertGeneration(databaseGeneration, query.databaseGeneration);
  const { recordsJson, nextCursor, hasMore } = await records.readPage(userId, query.since, limits);
  const remainingCount =
    hasMore && !query.skipCount ? await records.countSince(userId, nextCursor) : 0;
  const fields: Omit<PullResponse, 'records'> = {
    nextCursor,
    hasMore,
    remainingCount,
    databaseGeneration,
  };
  return `{"records":${recordsJson},${JSON.stringify(fields).slice(1)}`;
}
