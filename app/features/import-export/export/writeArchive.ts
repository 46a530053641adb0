import type { Attachment, Note, Tab } from '../../../../contract/records';
import { isLive, selectNoteEditedAt, selectNoteIndex } from '../../../data/selectors';
import type { NoteContent } from '../../../data/state';
import { splitIntoChunks } from '../../../data/storage';
import { t } from '../../../i18n';
import { splitFileName } from '../../../platform/files/fileName';
import type { AppRuntime } from '../../../runtime/runtime';
import { getAttachmentFiles } from '../../attachments/attachmentFiles';
import { FileProblemError, type Job } from '../job';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PAGE_DIRECTORY,
  MANIFEST_PATH,
  type Manifest,
  type ManifestAttachment,
  type ManifestNote,
} from '../manifest';
import { checkArchiveLimits } from '../zip/archiveLimits';
import { createZipWriter, type ZipWriter } from '../zip/zipWriter';
import { formatMarkdown } from './formatMarkdown';
import { createNameAllocator, type NameAllocator } from './nameAllocator';

interface TabContext {
  runtime: AppRuntime;
  job: Job;
  zip: ZipWriter;
  tab: Tab;
  directory: string;
  allocateName: NameAllocator;
}

const NOTES_PER_PAGE = 100;
const NOTE_EXTENSION = '.md';

const textEncoder = new TextEncoder();

async function writeAttachments(
  { runtime, job, zip, directory, allocateName }: TabContext,
  noteStem: string,
  attachments: Attachment[],
): Promise<ManifestAttachment[]> {
  if (attachments.length === 0) return [];
  const attachmentDirectory = `${directory}/${allocateName(noteStem)}`;
  const allocateFileName = createNameAllocator();
  const written: ManifestAttachment[] = [];
  for (const { id, localUri, kind, fileName, mimeType, createdAt, updatedAt } of attachments) {
    const { stem, extension } = splitFileName(fileName);
    const path = `${attachmentDirectory}/${allocateFileName(stem, extension)}`;
    const bytes = await job.readOrSkip(path, async () => {
      if (localUri === null)
        throw new FileProblemError('notDownloaded', `Attachment ${id} has no localUri`);
      return getAttachmentFiles(runtime).readBytes(localUri);
    });
    if (!bytes) continue;
    await zip.addFile(path, bytes, createdAt);
    await job.passCheckpoint();
    written.push({ path, kind, fileName, mimeType, createdAt, updatedAt });
  }
  job.report.attachmentCount += written.length;
  return written;
}

async function writeNote(
  context: TabContext,
  note: Note,
  content: NoteContent,
): Promise<ManifestNote> {
  const { runtime, zip, tab, directory, allocateName } = context;
  const { id, title, createdAt, updatedAt } = note;
  const state = runtime.database.getState();
  const fileName = allocateName(
    title.trim() || state.summaries.get(id)?.previewLines[0] || t('common.untitledNote'),
    NOTE_EXTENSION,
  );
  const stem = fileName.slice(0, -NOTE_EXTENSION.length);
  const path = `${directory}/${fileName}`;
  // The file states the title only when its name cannot.
  const { markdown, sections } = formatMarkdown(
    stem === title.trim() ? '' : title.trim(),
    content.sections.filter(isLive),
  );
  return {
    path,
    crc32: await zip.addFile(path, textEncoder.encode(markdown), selectNoteEditedAt(state, id)),
    title,
    isTemplate: tab.templateNoteId === id,
    createdAt,
    updatedAt,
    sections,
    attachments: await writeAttachments(context, stem, content.attachments.filter(isLive)),
  };
}

/** Writes the notes and the manifest pages that describe them. Returns the paths of the pages. */
async function writeTab(context: TabContext, noteIds: string[]): Promise<string[]> {
  const {
    runtime: { database },
    job,
    zip,
    directory,
  } = context;
  const pagePaths: string[] = [];
  for (const pageNoteIds of splitIntoChunks(noteIds, NOTES_PER_PAGE)) {
    const contents = await database.readContents(pageNoteIds);
    const page: ManifestNote[] = [];
    for (const [noteId, content] of contents) {
      const note = database.getState().notes.get(noteId);
      if (note) page.push(await writeNote(context, note, content));
      await job.advanceProgress();
    }
    const pagePath = `${MANIFEST_PAGE_DIRECTORY}/${directory}.${pagePaths.length + 1}.json`;
    await zip.addFile(
      pagePath,
      textEncoder.encode(JSON.stringify(page)),
      database.getCurrentTime(),
    );
    pagePaths.push(pagePath);
    job.report.noteCount += page.length;
  }
  return pagePaths;
}

/** Streams the live notes of `tabs` to `appendBytes` as a ZIP, one page of notes at a time. */
export async function writeArchive(
  runtime: AppRuntime,
  job: Job,
  tabs: readonly Tab[],
  appendBytes: (bytes: Uint8Array) => void,
): Promise<void> {
  const { database } = runtime;
  database.flushInput();
  // Listed at once, so that a note that sync moves meanwhile is exported exactly once.
  const listings = tabs.map((tab) => ({
    tab,
    noteIds: selectNoteIndex(database.getState(), tab.id).live.map(({ id }) => id),
  }));
  const totalCount = listings.reduce((count, { noteIds }) => count + noteIds.length, 0);
  checkArchiveLimits(totalCount);
  job.progress.setState({ totalCount });

  const zip = createZipWriter(appendBytes, job);
  const allocateDirectory = createNameAllocator([MANIFEST_PATH, MANIFEST_PAGE_DIRECTORY]);
  const exportedAt = database.getCurrentTime();
  const manifest: Manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, tabs: [] };
  for (const { tab, noteIds } of listings) {
    const { id, name, color, createdAt, updatedAt, archivedAt } = tab;
    const directory = allocateDirectory(name);
    const context = { runtime, job, zip, tab, directory, allocateName: createNameAllocator() };
    const pagePaths = await writeTab(context, noteIds);
    manifest.tabs.push({ id, name, color, createdAt, updatedAt, archivedAt, directory, pagePaths });
  }
  await zip.addFile(
    MANIFEST_PATH,
    textEncoder.encode(JSON.stringify(manifest, null, 2)),
    exportedAt,
  );
  zip.finish();
  job.report.tabCount = tabs.length;
}
