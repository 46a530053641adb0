import { isDeepStrictEqual } from 'node:util';
import type { Changes } from '../../../../app/data/changes';
import { buildNote, buildSection, buildTab } from '../../../../app/data/recordFactories';
import { isLive } from '../../../../app/data/selectors';
import { findLocalRecord, listNoteIds } from '../../../../app/features/sync/engine/localRecords';
import { getOpTarget } from '../../../../app/features/sync/queue/pendingOps';
import { POSITION_STEP } from '../../../../contract/positions';
import {
  editRecord,
  type Attachment,
  type Entity,
  type RecordByEntity,
  type Section,
} from '../../../../contract/records';
import type { Device } from './device';

export type AnyRecord = RecordByEntity[Entity];

function getEntity(record: AnyRecord): Entity {
  if ('noteId' in record) return 'body' in record ? 'section' : 'attachment';
  return 'tabId' in record ? 'note' : 'tab';
}

/** The actions of the app's screens, for one run of the app. Call `readRecords` first to load. */
export function createUser({ database, queues, files, world }: Device) {
  const state = database.getState();
  const { createId, getCurrentTime } = database;
  let unsavedInput: Section | null = null;

  function commitChanges(changes: Changes) {
    void database.commitChanges(changes).then(() => {
      for (const { body } of changes.sections ?? []) world.savedBodies.add(body);
    });
  }

  /** Like the app, patches the current record instead of the given copy. */
  function updateRecord<T extends AnyRecord>(record: T, fields: Partial<T>) {
    const entity = getEntity(record);
    const current = findLocalRecord(state, getOpTarget(entity, record)) as T | undefined;
    if (!current || isDeepStrictEqual({ ...current, ...fields }, current)) return;
    commitChanges({ [`${entity}s`]: [editRecord(current, fields, getCurrentTime())] });
  }

  database.addInputFlusher(() => {
    const section = unsavedInput;
    unsavedInput = null;
    if (section) updateRecord(section, { body: section.body });
  });

  function listRecords() {
    const notes = [...state.notes.values()];
    const contents = [...state.contents.values()];
    return {
      tabs: state.tabs,
      notes,
      sections: contents
        .flatMap(({ sections }) => sections)
        .map((section) =>
          section.id === unsavedInput?.id ? { ...section, body: unsavedInput.body } : section,
        ),
      attachments: contents.flatMap(({ attachments }) => attachments),
    };
  }

  const user = {
    updateRecord,
    listRecords,
    async readRecords() {
      const listUnloadedIds = () =>
        [...state.noteIndexes.keys()]
          .flatMap((tabId) => listNoteIds(state, tabId))
          .filter((id) => !state.contents.has(id));
      while (listUnloadedIds().length > 0) {
        await world.scheduler.waitFor(database.loadContents(listUnloadedIds()));
      }
      return listRecords();
    },
    /** The loaded records that are neither deleted nor under a deleted or missing ancestor. */
    listVisible() {
      const all = listRecords();
      const tabs = all.tabs.filter(isLive);
      const notes = all.notes.filter(
        (note) => isLive(note) && tabs.some(({ id }) => id === note.tabId),
      );
      const isVisible = (child: Section | Attachment) =>
        isLive(child) && notes.some(({ id }) => id === child.noteId);
      return {
        tabs,
        notes,
        sections: all.sections.filter(isVisible),
        attachments: all.attachments.filter(isVisible),
      };
    },
    async readVisibleBodies() {
      await user.readRecords();
      return user.listVisible().sections.map(({ body }) => body);
    },
    listTabNames: () =>
      state.tabs
        .filter(isLive)
        .map(({ name }) => name)
        .sort(),

    createTab(name: string) {
      const position = state.tabs.length * POSITION_STEP;
      const tab = buildTab({ id: createId(), name, position }, getCurrentTime());
      commitChanges({ tabs: [tab] });
      return tab;
    },
    createNote(tabId: string, body: string) {
      const note = buildNote({ id: createId(), tabId, position: 0 }, getCurrentTime());
      commitChanges({ notes: [note] });
      return { note, section: user.createSection(note.id, body) };
    },
    createSection(noteId: string, body: string) {
      const position = (state.contents.get(noteId)?.sections.length ?? 0) * POSITION_STEP;
      const section = buildSection({ id: createId(), noteId, body, position }, getCurrentTime());
      commitChanges({ sections: [section] });
      return section;
    },
    attachFile(noteId: string, content: string) {
      const id = createId();
      const attachment: Attachment = {
        id,
        noteId,
        kind: 'file',
        fileName: 'file.txt',
        mimeType: 'text/plain',
        sizeBytes: content.length,
        localUri: id,
        remotePath: null,
        uploadState: 'local',
        createdAt: getCurrentTime(),
        updatedAt: getCurrentTime(),
        deletedAt: null,
      };
      files.set(id, content);
      commitChanges({ attachments: [attachment] });
      return attachment;
    },
    /** Leaves `body` in the editor's field until the next `flushInput`. */
    typeBody(section: Section, body: string) {
      if (unsavedInput?.id !== section.id) database.flushInput();
      unsavedInput = { ...section, body };
    },
    deleteRecord: (record: AnyRecord) => updateRecord(record, { deletedAt: getCurrentTime() }),
    restoreRecord: (record: AnyRecord) => updateRecord(record, { deletedAt: null }),
    /** The device's own purge, after 30 days or for "Delete forever". */
    purgeLocally(record: AnyRecord) {
      if (!queues.canPurgeLocally(record)) return;
      const notes = listRecords().notes.filter(({ tabId }) => tabId === record.id);
      commitChanges({ purged: { notes, [`${getEntity(record)}s`]: [record] } });
    },
    deleteForever(record: AnyRecord) {
      queues.queuePurge(getEntity(record), record);
      user.purgeLocally(record);
    },
  };
  return user;
}
