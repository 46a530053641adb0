import { deriveEntitlement, NO_PURCHASES, type Purchases } from '../contract/entitlement';
import { TAB_COLOR_COUNT } from '../contract/limits';
import { POSITION_STEP } from '../contract/positions';
import { openDatabase } from '../app/data/openDatabase';
import { buildNote, buildSection, buildTab } from '../app/data/recordFactories';
import type { KeyValueStorage } from '../app/data/storage';

export interface NoteSeed {
  title?: string;
  /** A string is a body without a heading. */
  sections: (string | { heading: string; body: string })[];
  ageMs?: number;
  isTemplate?: boolean;
}

export interface WorkspaceSeed {
  tabs?: { name: string; notes?: NoteSeed[] }[];
  purchases?: Partial<Purchases>;
  deviceValues?: Record<string, unknown>;
}

/** Writes `seed` to `storage` through the real data layer. */
export async function seedWorkspace(
  storage: KeyValueStorage,
  seed: WorkspaceSeed,
  createId: () => string,
): Promise<void> {
  const now = Date.now();
  const database = await openDatabase({
    storage,
    createId,
    getCurrentTime: () => now,
    recoveredTabName: '',
  });
  const tabs = (seed.tabs ?? []).map(({ name, notes: noteSeeds = [] }, tabIndex) => {
    const tabId = createId();
    const notes = noteSeeds.map(({ title = '', sections, ageMs = 0 }, noteIndex) => {
      const note = buildNote(
        { id: createId(), tabId, title, position: (noteIndex + 1) * POSITION_STEP },
        now - ageMs,
      );
      return {
        note,
        sections: sections.map((text, index) =>
          buildSection(
            {
              id: createId(),
              noteId: note.id,
              position: (index + 1) * POSITION_STEP,
              ...(typeof text === 'string' ? { body: text } : text),
            },
            note.createdAt,
          ),
        ),
      };
    });
    const tab = buildTab(
      {
        id: tabId,
        name,
        color: tabIndex % TAB_COLOR_COUNT,
        position: (tabIndex + 1) * POSITION_STEP,
        templateNoteId: notes[noteSeeds.findIndex((note) => note.isTemplate)]?.note.id ?? null,
      },
      notes.reduce((earliest, { note }) => Math.min(earliest, note.createdAt), now),
    );
    return { tab, notes };
  });
  await database.commitChanges({
    tabs: tabs.map(({ tab }) => tab),
    notes: tabs.flatMap(({ notes }) => notes.map(({ note }) => note)),
    sections: tabs.flatMap(({ notes }) => notes.flatMap(({ sections }) => sections)),
    deviceValues: {
      ...(seed.purchases && {
        entitlement: deriveEntitlement({ ...NO_PURCHASES, ...seed.purchases }, now),
      }),
      ...seed.deviceValues,
    },
  });
  database.close();
}
