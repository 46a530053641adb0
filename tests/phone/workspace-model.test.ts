import fc from 'fast-check';
import { listLiveSections, selectNoteIndex, selectStripTabs } from '../../app/data/selectors';
import { setPurchases } from '../../app/features/billing/entitlementStore';
import { createDraftNote } from '../../app/features/notes/createNote';
import { duplicateNote } from '../../app/features/notes/duplicateNote';
import { deleteNotes, moveNotes } from '../../app/features/notes/noteCommands';
import * as tabCommands from '../../app/features/tabs/tabCommands';
import { purgeExpiredItems } from '../../app/features/trash/purge';
import { restoreNoteVisibly } from '../../app/features/trash/restoreItem';
import { getActiveTabId } from '../../app/features/view-state/viewState';
import { startRuntime } from '../../app/startup/startRuntime';
import { NO_PURCHASES } from '../../contract/entitlement';
import { DAY_MS } from '../../contract/limits';
import { createMemoryStorage } from '../support/memory-storage';
import { createTestServices } from './support/test-services';

interface ModelTab {
  id: string;
  name: string;
  isArchived: boolean;
  deletedDay: number | null;
  isUnmodifiedDefault: boolean;
}
interface ModelNote {
  id: string;
  tabId: string;
  body: string;
  rank: number;
  deletedDay: number | null;
}

const isLive = (item: { deletedDay: number | null }) => item.deletedDay === null;
const pickItem = <T>(items: T[], index: number) => items[index % items.length];

/** Runs each action on the real commands and on a plain model of the same workspace. */
async function createHarness() {
  let day = 1;
  const storage = createMemoryStorage();
  const services = createTestServices({ storage, getCurrentTime: () => day * DAY_MS });
  const start = () => startRuntime(services, new AbortController(), () => undefined);
  let runtime = await start();
  let model = {
    tabs: [] as ModelTab[],
    notes: [] as ModelNote[],
    restoreLimit: 1 as number | null,
    topRank: 0,
  };
  let storedModel = '';

  const getState = () => runtime.database.getState();
  const listStripTabs = () => model.tabs.filter((tab) => isLive(tab) && !tab.isArchived);
  const listVisibleNotes = () =>
    model.notes.filter(
      (note) => isLive(note) && listStripTabs().some(({ id }) => id === note.tabId),
    );
  const onTab =
    (action: (tab: ModelTab, value: number) => unknown) => (index: number, value: number) =>
      action(pickItem(listStripTabs(), index)!, value);
  const onNote =
    (action: (note: ModelNote, value: number) => unknown) => (index: number, value: number) => {
      const note = pickItem(listVisibleNotes(), index);
      return note && action(note, value);
    };

  async function writeBody(noteId: string, body: string) {
    await runtime.database.loadContents([noteId]);
    void runtime.database.commitChanges({
      sections: [{ ...listLiveSections(getState(), noteId)[0]!, body }],
    });
  }

  function appendModelTab(isUnmodifiedDefault: boolean) {
    const { id, name } = getState().tabs.at(-1)!;
    model.tabs.push({ id, name, isArchived: false, deletedDay: null, isUnmodifiedDefault });
  }

  const actions = {
    createTab() {
      const isCreated = tabCommands.createTab(runtime) !== null;
      expect(isCreated).toBe(model.restoreLimit === null);
      if (isCreated) appendModelTab(false);
    },
    renameTab: onTab((tab, value) => {
      tabCommands.renameTab(runtime, tab.id, ` Name ${value} `);
      Object.assign(tab, { name: `Name ${value}`, isUnmodifiedDefault: false });
    }),
    moveTab: onTab((tab, value) => {
      const targetIndex = value % listStripTabs().length;
      tabCommands.moveTab(runtime, tab.id, targetIndex);
      if (listStripTabs()[targetIndex] === tab) return;
      model.tabs = model.tabs.filter((other) => other !== tab);
      const successor = listStripTabs()[targetIndex];
      model.tabs.splice(successor ? model.tabs.indexOf(successor) : Infinity, 0, {
        ...tab,
        isUnmodifiedDefault: false,
      });
    }),
    archiveTab: onTab((tab) => {
      tabCommands.archiveTab(runtime, tab.id);
      if (listStripTabs().length > 1)
        Object.assign(tab, { isArchived: true, isUnmodifiedDefault: false });
    }),
    unarchiveTab(index: number) {
      const tab = pickItem(
        model.tabs.filter((candidate) => isLive(candidate) && candidate.isArchived),
        index,
      );
      if (!tab) return;
      tabCommands.unarchiveTab(runtime, tab.id);
      tab.isArchived = false;
    },
    deleteTab: onTab((tab) => {
      tabCommands.deleteTab(runtime, tab.id);
      Object.assign(tab, { deletedDay: day, isUnmodifiedDefault: false });
    }),
    restoreTab(index: number) {
      const tab = pickItem(
        model.tabs.filter((candidate) => !isLive(candidate)),
        index,
      );
      if (!tab) return;
      const keptTabs = model.tabs.filter(
        ({ id, isUnmodifiedDefault }) =>
          !isUnmodifiedDefault || model.notes.some(({ tabId }) => tabId === id),
      );
      const isAllowed = keptTabs.filter(isLive).length < (model.restoreLimit ?? Infinity);
      expect(tabCommands.restoreTab(runtime, tab.id)).toBe(isAllowed);
      if (!isAllowed) return;
      Object.assign(tab, {
        deletedDay: null,
        isArchived: tab.isArchived && keptTabs.length === model.tabs.length,
      });
      model.tabs = keptTabs;
    },
    createNote: onTab(async (tab, value) => {
      const id = await createDraftNote(runtime.database, tab.id);
      if (value % 5 === 0) return;
      await writeBody(id, `Body ${value}`);
      model.notes.push({
        id,
        tabId: tab.id,
        body: `Body ${value}`,
        rank: --model.topRank,
        deletedDay: null,
      });
    }),
    editNote: onNote((note, value) => writeBody(note.id, (note.body += ` ${value}`))),
    duplicateNote: onNote(async (note) => {
      const { id } = await duplicateNote(runtime, note.id);
      model.notes.push({ ...note, id, rank: --model.topRank });
    }),
    moveNote: onNote(async (note, value) => {
      const tabId = pickItem(listStripTabs(), value)!.id;
      const undoMove = await moveNotes(runtime.database, [note.id], tabId);
      if (value % 3 === 0) undoMove();
      else Object.assign(note, { tabId, rank: --model.topRank });
    }),
    deleteNote: onNote(async (note, value) => {
      const undoDelete = await deleteNotes(runtime.database, [note.id]);
      if (value % 3 === 0) undoDelete();
      else note.deletedDay = day;
    }),
    async restoreNote(index: number) {
      const note = pickItem(
        model.notes.filter((candidate) => !isLive(candidate)),
        index,
      );
      if (!note) return;
      await runtime.database.loadNotes([note.id]);
      await restoreNoteVisibly(runtime, note.id);
      note.deletedDay = null;
      if (model.tabs.some((tab) => tab.id === note.tabId && isLive(tab))) return;
      Object.assign(note, { tabId: getActiveTabId(runtime), rank: --model.topRank });
    },
    async advanceTime() {
      day += 15;
      await purgeExpiredItems(runtime);
      const isRetained = (item: { deletedDay: number | null }) =>
        day - (item.deletedDay ?? day) < 30;
      model.tabs = model.tabs.filter(isRetained);
      model.notes = model.notes.filter(
        (note) => isRetained(note) && model.tabs.some(({ id }) => id === note.tabId),
      );
    },
    changePlan(index: number) {
      const ownsProLocal = index % 3 > 0;
      setPurchases(runtime, 'device', { ...NO_PURCHASES, ownsProLocal });
      model.restoreLimit = ownsProLocal
        ? null
        : (model.restoreLimit ?? model.tabs.filter(isLive).length);
    },
    toggleWriteFailure() {
      storage.writeError = storage.writeError ? null : new Error('database or disk is full');
    },
    /** A kill while writes fail returns to the last stored state, and to no mixture of states. */
    async killAndRestart() {
      runtime.database.close();
      storage.writeError = null;
      model = JSON.parse(storedModel);
      runtime = await start();
    },
  };

  async function verifyState() {
    if (listStripTabs().length === 0) appendModelTab(true);
    const state = getState();
    expect(
      state.tabs.map((tab) => [tab.id, tab.name, tab.archivedAt !== null, tab.deletedAt === null]),
    ).toEqual(model.tabs.map((tab) => [tab.id, tab.name, tab.isArchived, isLive(tab)]));
    expect(model.tabs.filter(isLive).length).toBeLessThanOrEqual(model.restoreLimit ?? Infinity);
    expect(selectStripTabs(state).map(({ id }) => id)).toContain(getActiveTabId(runtime));
    for (const tabId of new Set([...state.noteIndexes.keys(), ...model.tabs.map(({ id }) => id)])) {
      const { live, deleted } = selectNoteIndex(state, tabId);
      const expected = model.notes
        .filter((note) => note.tabId === tabId)
        .sort((left, right) => left.rank - right.rank);
      expect(live.map(({ id }) => id)).toEqual(expected.filter(isLive).map(({ id }) => id));
      expect(live.length + deleted.length).toBe(expected.length);
    }
    if (storage.writeError) return;
    await runtime.database.waitForWrites();
    storedModel = JSON.stringify(model);
  }

  async function verifyStoredText() {
    await actions.killAndRestart();
    const contents = await runtime.database.readContents(model.notes.map(({ id }) => id));
    expect(
      [...contents].map(([id, { sections }]) => [
        getState().notes.get(id)?.tabId,
        ...sections.map(({ body }) => body),
      ]),
    ).toEqual(model.notes.map(({ tabId, body }) => [tabId, body]));
    expect(
      [...storage.entries.keys()].filter((key) => /^(note|section|summary):/.test(key)),
    ).toHaveLength(3 * model.notes.length);
  }

  await verifyState();
  return { actions: Object.values(actions), verifyState, verifyStoredText };
}

test('no sequence of actions loses, duplicates or misplaces a note, or exceeds the tab limit', async () => {
  const steps = fc.array(fc.noBias(fc.tuple(fc.nat(999), fc.nat(99), fc.nat(99))), {
    minLength: 80,
    maxLength: 160,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { actions, verifyState, verifyStoredText } = await createHarness();
      for (const [actionIndex, index, value] of sequence) {
        await pickItem(actions, actionIndex)!(index, value);
        await verifyState();
      }
      await verifyStoredText();
    }),
    { seed: 1, numRuns: 40, endOnFailure: true },
  );
});
