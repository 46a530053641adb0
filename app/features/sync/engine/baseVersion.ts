import { collectIdsWithAncestors } from './localRecords';
import type { SyncContext } from './types';

/**
 * Records what the device has displayed, after a pull that reached the last page. A queued op or
 * unsaved input can hide a pulled value, which a delete must not count as seen.
 */
export function advanceBaseVersion({ database, queue }: SyncContext): void {
  const { baseVersion, lastPulledAt } = queue.state;
  if (baseVersion === lastPulledAt) return;
  database.flushInput();
  const ops = queue.listOps();
  if (ops.length === 0) return queue.updateState({ baseVersion: lastPulledAt });
  const state = database.getState();
  const excludedIds = collectIdsWithAncestors(state, ops);
  // The op of a note can hide the tab in which the server has it.
  if (ops.some(({ entity }) => entity === 'note')) {
    for (const { id } of state.tabs) excludedIds.add(id);
  }
  queue.partialBase = { version: lastPulledAt, excludedIds };
}
