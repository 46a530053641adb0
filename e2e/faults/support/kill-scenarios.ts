import { expect, type Page } from '@playwright/test';
import { generateText } from '../../../bench/support/generate-workspace';
import type { WorkspaceSeed } from '../../../dev/seedWorkspace';
import { getSuccessBody } from '../../../dev/server/test-device';
import { createInsertOp } from '../../../dev/server/test-ops';
import type { TestAccount } from '../../../dev/server/test-stack';
import { expectSignedIn, openAccount } from '../../support/account';
import { getButton, getTab, openNewNote } from '../../support/app';
import { selectRange } from '../../support/editor';
import { expectSynced } from '../../support/sync';
import { expectTabNames, readTabNames, startMouseDrag } from '../../support/workspace';
import { generateMarkdownFiles, readStoredFiles, runImport, type MarkdownFile } from './archives';
import { pickInteger, pickItem, type Random } from './runs';
import { readStoredTabNames, readStoredTabs } from './stored-workspace';

export interface KillScenario {
  seed: WorkspaceSeed;
  /** The approximate number of checkpoints in one `runActivity`. */
  checkpointCount: number;
  /** Runs to its end before each `runActivity`. */
  prepareActivity(page: Page): Promise<void> | void;
  runActivity(page: Page): Promise<void>;
  /** `page` belongs to the restarted browser, and `savedTexts` to the killed one. */
  verifyRecovery(page: Page, savedTexts: string[]): Promise<void>;
}

function buildTabSeeds(names: string[]) {
  return names.map((name) => ({ name, notes: [{ sections: [name] }] }));
}

async function readStoredBodies(page: Page) {
  return (await readStoredTabs(page)).map(({ name, notes }) => ({
    name,
    bodies: notes.map(({ sections }) => sections.map(({ body }) => body).join('<section>')),
  }));
}

function getExposedBody(page: Page) {
  return page.locator('[aria-label="Section text"]:not([aria-hidden=true] *)');
}

/** Types at the end of a new or an existing note. The tab `ignoredTabName` is not compared. */
export function createTypingScenario(random: Random, ignoredTabName?: string): KillScenario {
  const tabNames = ['Alpha', 'Bravo'];
  const expectedTabs = tabNames.map((name) => ({ name, bodies: [name] }));
  let tab = expectedTabs[0]!;
  let noteIndex = 0;
  let isNewNote = false;
  let bursts: string[] = [];

  async function openEditedNote(page: Page) {
    await getTab(page, tab.name).click();
    await page.getByRole('tabpanel').getByTestId('note-row').nth(noteIndex).click();
    await expect(getExposedBody(page)).toHaveValue(tab.bodies[noteIndex]!);
  }

  return {
    seed: { tabs: buildTabSeeds(tabNames) },
    checkpointCount: 7,
    async prepareActivity(page) {
      tab = pickItem(random, expectedTabs);
      isNewNote = random() < 0.4;
      noteIndex = isNewNote ? 0 : pickInteger(random, tab.bodies.length);
      bursts = Array.from({ length: 3 }, () => generateText(random, 3 + pickInteger(random, 20)));
      if (isNewNote) {
        await getTab(page, tab.name).click();
        await openNewNote(page);
        await expect(getExposedBody(page)).toHaveValue('');
        tab.bodies.unshift('');
      } else {
        await openEditedNote(page);
        await selectRange(getExposedBody(page), tab.bodies[noteIndex]!.length);
      }
    },
    async runActivity(page) {
      for (const burst of bursts) {
        await page.keyboard.type(burst);
        await expect(
          page.locator('[data-testid=editor-status]:not([aria-hidden=true] *)'),
        ).toContainText('· Saved');
      }
    },
    async verifyRecovery(page, savedTexts) {
      const tabs = (await readStoredBodies(page)).filter(({ name }) => name !== ignoredTabName);
      const { bodies } = tabs.find(({ name }) => name === tab.name)!;
      const isStored = !isNewNote || bodies.length >= tab.bodies.length;
      const storedText = isStored ? bodies[noteIndex]! : '';
      const initialText = tab.bodies[noteIndex]!;
      const finalText = initialText + bursts.join('');
      expect(storedText).toBe(finalText.slice(0, storedText.length));
      for (const savedText of [initialText, ...savedTexts]) {
        if (finalText.startsWith(savedText)) expect(storedText).toContain(savedText);
      }
      tab.bodies.splice(noteIndex, 1, ...(isStored ? [storedText] : []));
      expect(tabs).toEqual(expectedTabs);
      if (isStored) await openEditedNote(page);
    },
  };
}

export function createReorderScenario(random: Random): KillScenario {
  let storedNames = ['Tab 1', 'Tab 2', 'Tab 3', 'Tab 4', 'Tab 5', 'Tab 6'];
  let draggedName: string | undefined;
  let drags: { sourceIndex: number; targetIndex: number }[] = [];
  return {
    seed: { tabs: buildTabSeeds(storedNames) },
    checkpointCount: 3,
    prepareActivity() {
      const tabCount = storedNames.length;
      drags = Array.from({ length: 3 }, () => {
        const sourceIndex = pickInteger(random, tabCount);
        const offset = 1 + pickInteger(random, tabCount - 1);
        return { sourceIndex, targetIndex: (sourceIndex + offset) % tabCount };
      });
    },
    async runActivity(page) {
      for (const { sourceIndex, targetIndex } of drags) {
        draggedName = storedNames[sourceIndex]!;
        await startMouseDrag(getTab(page, draggedName), getTab(page, storedNames[targetIndex]!));
        await page.mouse.up();
        await expect.poll(() => readStoredTabNames(page)).not.toEqual(storedNames);
        storedNames = (await readTabNames(page)) as string[];
      }
    },
    async verifyRecovery(page) {
      const tabs = await readStoredBodies(page);
      // Only the tab of the interrupted drag may have moved.
      const draggedIndex = tabs.findIndex(({ name }) => name === draggedName);
      storedNames = storedNames
        .filter((name) => name !== draggedName)
        .toSpliced(draggedIndex, 0, draggedName!);
      expect(tabs).toEqual(storedNames.map((name) => ({ name, bodies: [name] })));
      await expectTabNames(page, storedNames);
    },
  };
}

/** Each archive adds two tabs, whose notes take two transactions each. */
export function createImportScenario(random: Random): KillScenario {
  const tabNames: string[] = [];
  const textByPath = new Map<string, string>();
  let files: MarkdownFile[] = [];
  return {
    seed: { purchases: { ownsProLocal: true } },
    checkpointCount: 5,
    async prepareActivity(page) {
      const addedNames = [1, 2].map((offset) => `Imported ${tabNames.length + offset}`);
      tabNames.push(...addedNames);
      files = addedNames.flatMap((name) =>
        generateMarkdownFiles(random, name, { noteCount: 110, bodyLength: 80 }),
      );
      for (const [path, text] of files) textByPath.set(path, text);
      await getButton(page, 'Settings').click();
      await expect(getButton(page, /^Import/)).toBeVisible();
    },
    runActivity: (page) => runImport(page, files),
    async verifyRecovery(page) {
      const storedFiles = await readStoredFiles(page);
      expect(storedFiles.filter(([path, text]) => text !== textByPath.get(path))).toEqual([]);
      await runImport(page, files);
      expect(await readStoredFiles(page)).toEqual([...textByPath].sort());
      expect((await readTabNames(page)).sort()).toEqual(tabNames.toSorted());
    },
  };
}

/** Types, and so pushes, while another device adds enough notes for a pull of several transactions. */
export function createSyncScenario(random: Random, { device, email }: TestAccount): KillScenario {
  const remoteTab = createInsertOp('tab', { name: 'Remote' });
  const typing = createTypingScenario(random, remoteTab.record.name);
  let remoteNoteCount = 0;
  let remotePush: Promise<unknown> = Promise.resolve();

  function createRemoteNoteOps() {
    const position = (remoteNoteCount += 1);
    const note = createInsertOp('note', { tabId: remoteTab.entityId, position });
    return [note, createInsertOp('section', { noteId: note.entityId, body: `Remote ${position}` })];
  }

  async function expectConvergence(page: Page) {
    const tabs = await readStoredTabs(page);
    const notes = tabs.flatMap((tab) => tab.notes);
    const records = [...tabs, ...notes, ...notes.flatMap((note) => note.sections)];
    const cloudRecords = (await device.pullRecords()).map(({ record }) => record);
    const fieldNames = ['id', 'tabId', 'noteId', 'name', 'title', 'body', 'position', 'deletedAt'];
    const serializeRecord = (record: unknown) => JSON.stringify(record, fieldNames);
    expect(records.map(serializeRecord).sort()).toEqual(cloudRecords.map(serializeRecord).sort());
    expect(tabs.find(({ id }) => id === remoteTab.entityId)?.notes).toHaveLength(remoteNoteCount);
    expect(
      notes.filter(({ sections }) => sections.length !== 1),
      'no note has a conflict copy',
    ).toEqual([]);
  }

  return {
    ...typing,
    checkpointCount: 24,
    async runActivity(page) {
      remotePush = device
        .pushOps([
          ...(remoteNoteCount === 0 ? [remoteTab] : []),
          ...Array.from({ length: 80 }, createRemoteNoteOps).flat(),
        ])
        .then(getSuccessBody);
      await typing.runActivity(page);
    },
    async verifyRecovery(page, savedTexts) {
      await remotePush;
      await openAccount(page);
      await expectSynced(page);
      await expect(() => expectConvergence(page)).toPass({ timeout: 30_000 });
      await expectSignedIn(page, email);
      await getButton(page, 'Write').click();
      await typing.verifyRecovery(page, savedTexts);
    },
  };
}
