import type {
  PulledRecord,
  PullResponse,
  SyncVersion,
  VersionEvent,
} from '../../../../contract/sync-protocol';
import { advanceBaseVersion } from './baseVersion';
import { throwIfAborted } from './errors';
import { storePulledRecords } from './storePulledRecords';
import type { SyncContext } from './types';

/** Limits of one transaction. Input events run between transactions. */
const MAX_SLICE_RECORD_COUNT = 150;
const MAX_SLICE_BODY_LENGTH = 150_000;

type Page = Omit<PullResponse, 'databaseGeneration'>;

function splitIntoSlices(records: PulledRecord[]): PulledRecord[][] {
  const slices: PulledRecord[][] = [];
  let bodyLength = 0;
  for (const pulled of records) {
    const slice = slices.at(-1);
    if (slice && slice.length < MAX_SLICE_RECORD_COUNT && bodyLength < MAX_SLICE_BODY_LENGTH) {
      slice.push(pulled);
    } else {
      slices.push([pulled]);
      bodyLength = 0;
    }
    if (pulled.entity === 'section') bodyLength += pulled.record?.body.length ?? 0;
  }
  return slices;
}

/**
 * `onProgress` receives the completed fraction before each further page. When the changes of
 * `event` start at the cursor, they are stored without a request.
 */
export async function pullChanges(
  context: SyncContext,
  onProgress: (fraction: number) => void,
  event?: VersionEvent,
): Promise<void> {
  const { queue, transport, signal } = context;

  async function fetchPage(since: SyncVersion, skipCount = false): Promise<Page> {
    const databaseGeneration = queue.state.databaseGeneration ?? undefined;
    const page = await transport.pull({ since, databaseGeneration, skipCount }, signal);
    throwIfAborted(signal);
    queue.updateState({ databaseGeneration: page.databaseGeneration });
    return page;
  }

  async function getFirstPage(since: SyncVersion): Promise<Page> {
    if (event?.changes?.since !== since) return fetchPage(since);
    const { records } = event.changes;
    return { records, nextCursor: event.version, hasMore: false, remainingCount: 0 };
  }

  throwIfAborted(signal);
  let nextPage: Promise<Page> | null = getFirstPage(queue.state.lastPulledAt);
  let storedCount = 0;
  let totalCount = 0;
  while (nextPage) {
    const page: Page = await nextPage;
    // The next page downloads while this one is stored; the loop then rethrows its failure.
    nextPage = page.hasMore ? fetchPage(page.nextCursor, true) : null;
    nextPage?.catch(() => undefined);
    for (const slice of splitIntoSlices(page.records)) {
      if (storedCount > 0) await context.waitForInputPause?.();
      await storePulledRecords(context, slice);
      storedCount += slice.length;
    }
    totalCount ||= storedCount + page.remainingCount;
    if (page.hasMore) onProgress(Math.min(1, storedCount / totalCount));
  }

  throwIfAborted(signal);
  // No tombstone has removed the op, so a note has brought its tab back since the rejection.
  for (const { failureCode, ...op } of queue.listOps().filter(({ entity }) => entity === 'tab')) {
    if (failureCode === 'record_purged') queue.storeOp(op);
  }

  advanceBaseVersion(context);
}
