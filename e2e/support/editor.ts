import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { WIDE_LAYOUT_MIN_WIDTH } from '../../app/design/tokens';
import { seedWorkspace, type NoteSeed, type WorkspaceSeed } from '../../dev/seedWorkspace';
import { createMemoryStorage, openTestDatabase } from '../../tests/support/memory-storage';
import { getButton, getField } from './app';
import { writeStorageEntries } from './browser-storage';

/**
 * Stores `notes` in the tab "Website" and opens the first by its link. A section that is headed
 * "Conflict copy" becomes one, of the section above it.
 */
export async function openEditor(page: Page, notes: NoteSeed[], seed: WorkspaceSeed = {}) {
  const storage = createMemoryStorage();
  const tabs = [{ name: 'Website', notes }, ...(seed.tabs ?? [])];
  await seedWorkspace(storage, { ...seed, tabs }, randomUUID);
  const database = await openTestDatabase({ storage });
  const state = database.getState();
  const noteId = state.noteIndexes.get(state.tabs[0]!.id)!.live[0]!.id;
  await database.loadContents([noteId]);
  const { sections } = state.contents.get(noteId)!;
  await database.commitChanges({
    sections: sections.map((section, index) =>
      section.heading === 'Conflict copy'
        ? { ...section, conflictOfSectionId: sections[index - 1]!.id }
        : section,
    ),
  });
  await writeStorageEntries(page, [...storage.entries]);
  await page.goto(`/notes/${noteId}`);
  // A wide window hands the note over to the Workspace.
  if (page.viewportSize()!.width >= WIDE_LAYOUT_MIN_WIDTH)
    await expect(page.getByRole('tablist')).toBeVisible();
  await expect(getBodies(page).first()).toBeVisible();
  return noteId;
}

export function getBodies(page: Page) {
  return getField(page, 'Section text');
}

export function getEditorStatus(page: Page) {
  return page.getByTestId('editor-status').filter({ visible: true });
}

export function getScrollView(page: Page) {
  return page.getByTestId('editor-scroll-view').filter({ visible: true });
}

export function readValues(fields: Locator) {
  return fields.evaluateAll((elements: HTMLTextAreaElement[]) =>
    elements.map(({ value }) => value),
  );
}

export async function expectBodies(page: Page, expected: string[]) {
  await expect.poll(() => readValues(getBodies(page))).toEqual(expected);
}

export function readSelection(field: Locator) {
  return field.evaluate((element: HTMLTextAreaElement) => [
    element.selectionStart,
    element.selectionEnd,
  ]);
}

export function selectRange(field: Locator, start: number, end = start) {
  return field.evaluate(
    (element: HTMLTextAreaElement, range) => {
      element.focus({ preventScroll: true });
      element.setSelectionRange(range.start, range.end);
    },
    { start, end },
  );
}

export async function pasteText(page: Page, text: string) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await page.keyboard.press('Control+V');
}

export async function chooseSectionAction(page: Page, sectionIndex: number, name: string) {
  await getButton(page, 'Section menu').nth(sectionIndex).click();
  await getButton(page.getByRole('dialog'), name).click();
}
