/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export interface Tab {
  id: string;
  name: string;
  /** Index into the tab palette, below `TAB_COLOR_COUNT`. */
  color: number;
  position: number;
  templateNoteId: string | null;
  /** The account that the tab and its descendants sync with; null until the first upload. */
  ownerId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  archivedAt: Timestamp | null;
  deletedAt: Timestamp | null;
}

export interface Note {
  id: string;
  tabId: string;
  title: string;
  position: number;
  /** Incremented by the server on each write of the note. */
  revision: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface Section {
  id: string;
  /** Immutable. */
  noteId: string;
  heading: string;
  body: string;
  position: number;
  /** Set on an unresolved conflict copy. */
  conflictOfSectionId: string | null;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface Attachment {
  id: string;
  /** Immutable. */
  noteId: string;
  kind: 'photo' | 'file';
  /** Display text; never part of a path. */
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Per device. Relative to the attachment storage root; null until the file is downloaded. */
  localUri: string | null;
  remotePath: string | null;
  /** Per device. */
  uploadState: 'local' | 'uploading' | 'synced' | 'failed';
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface RecordByEntity {
  tab: Tab;
  note: Note;
  section: Section;
  attachment: Attachment;
}

export type Entity = keyof RecordByEntity;

/** Applies `fields` and stamps the edit; `updatedAt` increases even when the clock does not. */
export function editRecord<T extends { updatedAt: Timestamp }>(
  record: T,
  fields: Partial<NoInfer<T>>,
  now: Timestamp,
): T {
  return { ...record, ...fields, updatedAt: Math.max(now, record.updatedAt + 1) };
}
