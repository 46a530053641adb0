import { waitForWriteAttempt } from '../../../app/data/waitForWriteAttempt';
import { getAttachmentFiles } from '../../../app/features/attachments/attachmentFiles';
import { createJob } from '../../../app/features/import-export/job';
import { claimTab } from '../../../app/features/sync/queue/queueChanges';
import { getSyncQueues } from '../../../app/features/sync/syncStores';
import { createMemoryStorage, openTestDatabase } from '../../support/memory-storage';
import {
  addAttachment,
  createDevice,
  describeWorkspace,
  exportWorkspace,
  importContents,
  listNoteIds,
  PRO_PLAN,
} from './support';

/** Refuses each transaction that would make the stored text longer than `capacity`. */
function createLimitedStorage(capacity: number) {
  const storage = createMemoryStorage();
  const { setMany } = storage;
  storage.setMany = async (entries) => {
    const size = JSON.stringify({ ...Object.fromEntries(storage.entries), ...entries }).length;
    if (size > capacity) throw new Error('SQLITE_FULL');
    await setMany(entries);
  };
  return storage;
}

test.each(['local', 'synced'])(
  'after an import into a %s tab fills the storage, typed text is saved and the report is exact',
  async (tabKind) => {
    const notes = ['Third', 'Second', 'First'].map((title) => ({
      title,
      sections: ['x'.repeat(20_000)],
    }));
    const source = await createDevice({ tabs: [{ name: 'Work', notes }] });
    for (const noteId of listNoteIds(source)) await addAttachment(source, noteId, Uint8Array.of(1));
    const files = { 'export.zip': await exportWorkspace(source) };

    // The import's reserve and one of the notes fit.
    const storage = createLimitedStorage(1_035_000);
    const tabs = [{ name: 'Work', notes: [{ title: 'Draft', sections: ['Before'] }] }];
    const target = await createDevice({ ...PRO_PLAN, tabs }, storage);
    const { database } = target;
    const queue = getSyncQueues(target).activateQueue('user');
    if (tabKind === 'synced') claimTab(queue, database.getState().tabs[0]!);
    const job = createJob(target.signal);
    await expect(importContents(target, files, { job })).rejects.toThrow('SQLITE_FULL');
    expect(job.report).toMatchObject({ noteCount: 1, attachmentCount: 1 });
    expect(await getAttachmentFiles(target).listFiles()).toHaveLength(1);

    const draftId = listNoteIds(target).at(-1)!;
    await database.loadContents([draftId]);
    const [section] = database.getState().contents.get(draftId)!.sections;
    void database.commitChanges({ sections: [{ ...section!, body: 'Typed afterwards' }] });
    expect(await waitForWriteAttempt(database)).toBeNull();

    const restarted = await describeWorkspace({
      ...target,
      database: await openTestDatabase({ storage }),
    });
    expect(restarted).toEqual(await describeWorkspace(target));
    expect(restarted[0]!.notes).toMatchObject([
      { title: 'First' },
      { title: 'Draft', sections: [{ body: 'Typed afterwards' }] },
    ]);
    expect(new Set(queue.listOps().flatMap(({ noteId }) => noteId ?? []))).toEqual(
      new Set(tabKind === 'synced' ? listNoteIds(target) : []),
    );
  },
);
