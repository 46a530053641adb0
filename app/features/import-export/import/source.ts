import type { Section, Tab, Timestamp } from '../../../../contract/records';
import type { ManifestAttachment } from '../manifest';

/** A picked file, or a file in a picked archive. */
export interface SourceFile {
  path: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SourceSection extends Pick<Section, 'heading' | 'body'> {
  conflictOfIndex?: number;
  updatedAt?: Timestamp;
}

export interface SourceAttachment extends ManifestAttachment, SourceFile {}

/** A note before it has ids or positions. A missing timestamp becomes the time of the import. */
export interface SourceNote {
  title: string;
  sections: SourceSection[];
  attachments: SourceAttachment[];
  isTemplate?: boolean;
  createdAt?: Timestamp;
  updatedAt?: Timestamp;
}

/** An exported tab has every field; a directory has only a name. */
export type SourceTab = Pick<Tab, 'name'> &
  Partial<Pick<Tab, 'id' | 'color' | 'createdAt' | 'updatedAt' | 'archivedAt'>>;

/** The notes that go into one tab. */
export interface SourceGroup {
  /** Null selects the current tab. */
  tab: SourceTab | null;
  /** An estimate for the progress bar. */
  noteCount: number;
  /**
   * Yields the last note of the list first. Each is inserted at the top, so the order holds when
   * an interrupted import is repeated.
   */
  readNotes(): AsyncIterable<SourceNote>;
}
