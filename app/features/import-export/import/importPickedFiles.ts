import { splitIntoChunks } from '../../../data/storage';
import { runWithStorageReserve } from '../../../data/storageReserve';
import { waitForWriteAttempt } from '../../../data/waitForWriteAttempt';
import { openRandomAccessFile } from '../../../platform/archive/archiveFiles';
import type { PickedFile } from '../../../platform/files/types';
import type { AppRuntime } from '../../../runtime/runtime';
import { getActiveTabId } from '../../view-state/viewState';
import type { Job } from '../job';
import { listArchivedFiles } from '../zip/zipReader';
import { listArchiveGroups } from './archiveGroups';
import { createDuplicateMatcher, type DuplicateMatcher } from './duplicates';
import { deleteAttachmentFiles, prepareNoteRecords, type NoteRecords } from './noteRecords';
import { createNoteWriter } from './noteWriter';
import { planTabs, type TabPlan } from './planTabs';
import type { SourceFile, SourceGroup, SourceNote } from './source';
import { createTextGroup } from './textFiles';

interface ImportContext {
  runtime: AppRuntime;
  job: Job;
  /**
   * Called when the tab limit blocks `tabCount` new tabs. Their notes go into the current tab,
   * unless the job is cancelled by the time that the promise resolves.
   */
  onTabLimit(tabCount: number): Promise<void>;
}

const ZIP_EXTENSION = /\.zip$/i;
/** The strip renders the tabs of one commit in one task. */
const TABS_PER_COMMIT = 20;

async function commitTabs(
  { runtime: { database }, job }: ImportContext,
  { addedTabs, replacedTabs }: TabPlan,
): Promise<void> {
  // Archived tabs go last, because a strip that is empty after the first commit gets a default tab.
  const sortedTabs = [...addedTabs.values()].sort(
    (left, right) => Number(left.archivedAt !== null) - Number(right.archivedAt !== null),
  );
  const chunks = splitIntoChunks(sortedTabs, TABS_PER_COMMIT);
  for (const tabs of chunks) {
    void database.commitChanges({ tabs, purged: { tabs: tabs === chunks[0] ? replacedTabs : [] } });
    job.report.tabCount += tabs.length;
    const writeError = await waitForWriteAttempt(database);
    if (writeError) throw writeError;
    await job.passCheckpoint();
  }
}

/** Resolves with null when the tab already has the note. */
async function prepareNewNote(
  { runtime, job }: ImportContext,
  tabId: string,
  source: SourceNote,
  matchDuplicate: DuplicateMatcher,
): Promise<NoteRecords | null> {
  if (await matchDuplicate(source)) return null;
  const records = await prepareNoteRecords(runtime, job, tabId, source);
  const { attachments } = records;
  // An earlier import of the same archive stored the note without its damaged attachments.
  if (
    attachments.length < source.attachments.length &&
    (await matchDuplicate({ ...source, attachments }))
  ) {
    await deleteAttachmentFiles(runtime, attachments);
    return null;
  }
  return records;
}

async function importGroups(context: ImportContext, groups: SourceGroup[]): Promise<void> {
  const { runtime, job, onTabLimit } = context;
  const { database } = runtime;
  const currentTabId = getActiveTabId(runtime);
  const plan = planTabs(runtime, groups, currentTabId);
  const { matchedTabs, addedTabs } = plan;
  if (plan.isAllowed) {
    await commitTabs(context, plan);
  } else {
    await onTabLimit(addedTabs.size);
    await job.passCheckpoint();
    addedTabs.clear();
  }
  job.progress.setState(({ totalCount }) => ({
    totalCount: groups.reduce((count, { noteCount }) => count + noteCount, totalCount),
  }));

  const matchersByTabId = new Map<string, DuplicateMatcher>();
  for (const group of groups) {
    const ownTab = group.tab && (matchedTabs.get(group.tab) ?? addedTabs.get(group.tab));
    const tabId = ownTab?.id ?? currentTabId;
    const matchDuplicate =
      matchersByTabId.get(tabId) ?? (await createDuplicateMatcher(database, tabId, job));
    matchersByTabId.set(tabId, matchDuplicate);
    const writer = createNoteWriter(runtime, tabId, job);
    try {
      for await (const note of group.readNotes()) {
        await job.advanceProgress();
        const records = await prepareNewNote(context, tabId, note, matchDuplicate);
        if (records) await writer.addNote(records, Boolean(ownTab && note.isTemplate));
        else job.report.duplicateCount += 1;
      }
      await writer.flushBatch();
    } finally {
      await writer.waitForWrite();
    }
  }
}

async function importArchive(context: ImportContext, pickedFile: PickedFile): Promise<void> {
  const { job } = context;
  const file = await job.readOrSkip(pickedFile.fileName, () => openRandomAccessFile(pickedFile));
  if (!file) return;
  try {
    const groups = await job.readOrSkip(pickedFile.fileName, async () =>
      listArchiveGroups(await listArchivedFiles(file, job), job),
    );
    if (groups) await importGroups(context, groups);
  } finally {
    file.close();
  }
}

function wrapLooseFile(pickedFile: PickedFile): SourceFile {
  return {
    path: pickedFile.fileName,
    sizeBytes: pickedFile.sizeBytes,
    async readBytes() {
      const file = await openRandomAccessFile(pickedFile);
      return file.readRange(0, file.sizeBytes).finally(file.close);
    },
  };
}

async function importArchivesAndLooseFiles(
  context: ImportContext,
  files: PickedFile[],
): Promise<void> {
  const looseFiles: SourceFile[] = [];
  for (const file of files) {
    if (ZIP_EXTENSION.test(file.fileName)) await importArchive(context, file);
    else looseFiles.push(wrapLooseFile(file));
  }
  if (looseFiles.length > 0)
    await importGroups(context, [createTextGroup(null, looseFiles, context.job)]);
}

/** Imports each archive, then the loose files into the current tab. It overwrites nothing. */
export async function importPickedFiles(
  context: ImportContext,
  files: PickedFile[],
): Promise<void> {
  const { database, services } = context.runtime;
  database.flushInput();
  try {
    await runWithStorageReserve(services.storage, () =>
      importArchivesAndLooseFiles(context, files),
    );
  } finally {
    // Retries at once a write that failed before the reserve was released.
    void database.waitForWrites();
  }
}
