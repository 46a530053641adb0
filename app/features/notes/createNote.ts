import { POSITION_STEP } from '../../../contract/positions';
import type { Section } from '../../../contract/records';
import type { Database } from '../../data/database';
import { buildNote, buildSection } from '../../data/recordFactories';
import { isNoteInTab, listLiveSections, selectTab } from '../../data/selectors';
import { allocateTopPositions } from './noteCommands';

/** Builds sections for `noteId` with the text of `sources`, or one empty section without any. */
export function copySections(database: Database, sources: Section[], noteId: string): Section[] {
  return (sources.length > 0 ? sources : [{ heading: '', body: '' }]).map(
    ({ heading, body }, index) =>
      buildSection(
        { id: database.createId(), noteId, heading, body, position: (index + 1) * POSITION_STEP },
        database.getCurrentTime(),
      ),
  );
}

/** Starts a note on top of `tabId`, from the tab's template. It is stored once it is modified. */
export async function createDraftNote(database: Database, tabId: string): Promise<string> {
  const state = database.getState();
  const templateId = selectTab(state, tabId)?.templateNoteId;
  if (templateId) await database.loadContents([templateId]);
  const templateSections =
    templateId && isNoteInTab(state, templateId, tabId) ? listLiveSections(state, templateId) : [];
  const [position = 0] = allocateTopPositions(database, tabId);
  const note = buildNote({ id: database.createId(), tabId, position }, database.getCurrentTime());
  database.addDraftNote(note, copySections(database, templateSections, note.id));
  return note.id;
}
