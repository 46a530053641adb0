import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { reportReadError } from '../../../features/storage-status/reportReadError';
import { getSyncQueues } from '../../../features/sync/syncStores';
import { readDeletedItems } from '../../../features/trash/deletedItems';
import type { TrashItem } from '../../../features/trash/trashActions';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Returns undefined until the first read has finished. */
export function useTrashItems(): TrashItem[] | undefined {
  const runtime = useRuntime();
  const [items, setItems] = useState<TrashItem[]>();
  const purgingIds = useStore(getSyncQueues(runtime).purgingIds);

  useEffect(() => {
    let latestRead: Promise<unknown> | undefined;
    function refreshItems(): undefined {
      const read = readDeletedItems(runtime.database).then((deletedItems) => {
        if (read === latestRead) setItems(deletedItems.filter((item) => item.entity !== 'section'));
      }, reportReadError);
      latestRead = read;
    }
    refreshItems();
    // Unlike a subscriber, an interceptor is not called for the reads that a refresh makes.
    return runtime.database.addCommitInterceptor(refreshItems);
  }, [runtime]);

  return items?.filter((item) => !purgingIds.has(item.record.id));
}
