import { File, Paths } from 'expo-file-system';
import { strToU8, unzipSync, zipSync, type ZipOptions } from 'fflate';
import { randomUUID } from 'node:crypto';
import { isLive, selectNoteIndex } from '../../../app/data/selectors';
import { getAttachmentFiles } from '../../../app/features/attachments/attachmentFiles';
import { writeArchive } from '../../../app/features/import-export/export/writeArchive';
import { importPickedFiles } from '../../../app/features/import-export/import/importPickedFiles';
import { createJob } from '../../../app/features/import-export/job';
import { enforceTabInvariants } from '../../../app/features/tabs/tabInvariants';
import { createPickedFile } from '../../../app/platform/files/temporaryFiles';
import type { AppRuntime } from '../../../app/runtime/runtime';
import type { Attachment } from '../../../contract/records';
import { seedWorkspace, type WorkspaceSeed } from '../../../dev/seedWorkspace';
import { createMemoryStorage, openTestDatabase } from '../../support/memory-storage';

export type FileContents = Record<string, string | Uint8Array>;

export const PRO_PLAN = { purchases: { ownsProLocal: true } };

/** A runtime without a screen. */
export async function createDevice(
  seed: WorkspaceSeed = PRO_PLAN,
  storage = createMemoryStorage(),
) {
  await seedWorkspace(storage, seed, randomUUID);
  const runtime = {
    services: { storage, storageName: randomUUID(), getCurrentTime: Date.now },
    database: await openTestDatabase({ storage }),
    signal: new AbortController().signal,
  } as unknown as AppRuntime;
  enforceTabInvariants(runtime);
  return runtime;
}

function encodeContent(content: string | Uint8Array) {
  return typeof content === 'string' ? strToU8(content) : content;
}

export function createZip(files: FileContents, options?: ZipOptions) {
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [
        path,
        Uint8Array.from(encodeContent(content)),
      ]),
    ),
    options,
  );
}

/** Unpacks `archive`, lets `edit` change the files, and zips them again. */
export function editZip(archive: Uint8Array, edit: (files: FileContents) => void) {
  const files = unzipSync(archive);
  edit(files);
  return createZip(files);
}

function createPickedFiles(files: FileContents) {
  return Object.entries(files).map(([fileName, content]) => {
    const file = new File(Paths.cache, randomUUID());
    file.write(encodeContent(content));
    return createPickedFile(file.uri, fileName);
  });
}

export async function importContents(
  runtime: AppRuntime,
  files: FileContents,
  { job = createJob(runtime.signal), onTabLimit = async (_tabCount: number) => {} } = {},
) {
  await importPickedFiles({ runtime, job, onTabLimit }, createPickedFiles(files));
  return job.report;
}

export async function exportWorkspace(runtime: AppRuntime, job = createJob(runtime.signal)) {
  const chunks: Uint8Array[] = [];
  await writeArchive(runtime, job, runtime.database.getState().tabs.filter(isLive), (chunk) =>
    chunks.push(chunk),
  );
  return new Uint8Array(Buffer.concat(chunks));
}

export function listNoteIds({ database }: AppRuntime, tabIndex = 0) {
  const state = database.getState();
  return selectNoteIndex(state, state.tabs[tabIndex]!.id).live.map(({ id }) => id);
}

export async function addAttachment(
  runtime: AppRuntime,
  noteId: string,
  bytes: Uint8Array,
  fields: Partial<Attachment> = {},
) {
  const id = randomUUID();
  await getAttachmentFiles(runtime).writeBytes(id, bytes);
  const attachment: Attachment = {
    id,
    noteId,
    kind: 'file',
    fileName: 'data.bin',
    mimeType: 'application/octet-stream',
    sizeBytes: bytes.length,
    localUri: id,
    remotePath: null,
    uploadState: 'local',
    createdAt: 1,
    updatedAt: 1,
    deletedAt: null,
    ...fields,
  };
  await runtime.database.loadContents([noteId]);
  await runtime.database.commitChanges({ attachments: [attachment] });
}

async function describeNote(runtime: AppRuntime, noteId: string) {
  const content = (await runtime.database.readContents([noteId])).get(noteId)!;
  const { id, tabId, position, ...note } = runtime.database.getState().notes.get(noteId)!;
  const sections = content.sections.filter(isLive);
  return {
    ...note,
    sections: sections.map(({ id, noteId, position, conflictOfSectionId, ...section }) => ({
      ...section,
      conflictOfIndex:
        conflictOfSectionId && sections.findIndex((other) => other.id === conflictOfSectionId),
    })),
    attachments: await Promise.all(
      content.attachments.filter(isLive).map(async ({ id, noteId, localUri, ...attachment }) => ({
        ...attachment,
        content: Buffer.from(await getAttachmentFiles(runtime).readBytes(localUri!)).toString(
          'base64',
        ),
      })),
    ),
  };
}

/** Every field of every live record, in order, with ids and positions replaced by indexes. */
export function describeWorkspace(runtime: AppRuntime) {
  const state = runtime.database.getState();
  return Promise.all(
    state.tabs.filter(isLive).map(async ({ id, position, templateNoteId, ...tab }) => {
      const noteIds = selectNoteIndex(state, id).live.map((entry) => entry.id);
      return {
        ...tab,
        templateIndex: templateNoteId && noteIds.indexOf(templateNoteId),
        notes: await Promise.all(noteIds.map((noteId) => describeNote(runtime, noteId))),
      };
    }),
  );
}

export async function listTitlesByTab(runtime: AppRuntime) {
  return (await describeWorkspace(runtime)).map(({ name, notes }) => [
    name,
    notes.map(({ title }) => title),
  ]);
}
