import type { Attachment, Note, Section, Tab, Timestamp } from '../../contract/records';

type Fields<T, Required extends keyof T> = Pick<T, Required> & Partial<T>;

export function buildTab(fields: Fields<Tab, 'id' | 'name' | 'position'>, now: Timestamp): Tab {
  return {
    color: 0,
    templateNoteId: null,
    ownerId: null,
    createdAt: now,
    updatedAt: now,
    archivedAt: null,
    deletedAt: null,
    ...fields,
  };
}

export function buildNote(fields: Fields<Note, 'id' | 'tabId' | 'position'>, now: Timestamp): Note {
  return { title: '', revision: 0, createdAt: now, updatedAt: now, deletedAt: null, ...fields };
}

export function buildSection(
  fields: Fields<Section, 'id' | 'noteId' | 'position'>,
  now: Timestamp,
): Section {
  return {
    heading: '',
    body: '',
    conflictOfSectionId: null,
    updatedAt: now,
    deletedAt: null,
    ...fields,
  };
}

/** Describes a file that is stored on this device under `fields.id` and is not uploaded yet. */
export function buildAttachment(
  fields: Pick<
    Attachment,
    'id' | 'noteId' | 'kind' | 'fileName' | 'mimeType' | 'sizeBytes' | 'createdAt'
  >,
  now: Timestamp,
): Attachment {
  const { id, noteId, kind, fileName, mimeType, sizeBytes, createdAt } = fields;
  return {
    id,
    noteId,
    kind,
    fileName,
    mimeType,
    sizeBytes,
    localUri: id,
    remotePath: null,
    uploadState: 'local',
    createdAt,
    updatedAt: now,
    deletedAt: null,
  };
}
