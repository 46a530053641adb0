import {
  getButton,
  getField,
  getNoteRow,
  getToast,
  openApp,
  openNewNote,
  readClipboard,
} from './support/app';
import {
  expectBodies,
  getBodies,
  getEditorStatus,
  getScrollView,
  openEditor,
  pasteText,
  readSelection,
  readValues,
  selectRange,
} from './support/editor';
import { expect, test } from './support/fixtures';

const LONG_BODY = Array.from({ length: 200 }, (_, index) => `line ${1000 + index}`).join('\n');

test('acceptance 1: Enter with any modifier adds a line and sends nothing', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.share = navigator.clipboard.writeText = async () => reportError(new Error('Sent'));
  });
  await openApp(page);
  await openNewNote(page);
  const requests: string[] = [];
  page.on('request', (request) => request.method() !== 'GET' && requests.push(request.url()));
  await page.keyboard.type('a\nb');
  await expectBodies(page, ['a\nb']);
  for (const modifier of ['Shift', 'Control', 'Alt', 'Meta'])
    await page.keyboard.press(`${modifier}+Enter`);
  await expectBodies(page, ['a\nb\n\n\n\n']);
  await expect(getEditorStatus(page)).toHaveText('3 characters · Saved');
  expect(requests).toEqual([]);

  for (const name of ['Title', 'Section heading']) {
    await getField(page, name).tap();
    await page.keyboard.type('Goal\n');
    await expect(getBodies(page)).toBeFocused();
    await expect(getField(page, name)).toHaveValue('Goal');
  }
});

test('input that was not saved yet survives closing the window', async ({ page, context }) => {
  await context.clock.install();
  await openApp(page);
  await openNewNote(page);
  await context.clock.pauseAt(Date.now() + 600_000);
  await page.keyboard.type('last words');
  await expect(getEditorStatus(page)).toContainText('Saving…');
  await page.close();
  await context.clock.resume();
  const nextPage = await context.newPage();
  await openApp(nextPage);
  await expect(getNoteRow(nextPage, 'last words')).toBeVisible();
});

test('a failed write keeps the text, names the cause and is retried', async ({ page }) => {
  await openEditor(page, [{ sections: [''] }]);
  const restoreStorage = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await getBodies(page).fill('kept');
  await expect(getEditorStatus(page)).toHaveText('4 characters · Not saved');
  await expect(page.getByRole('main').getByText('storage is full')).toBeVisible();
  await getButton(page, 'Copy').tap();
  await expect.poll(() => readClipboard(page)).toBe('kept');
  await restoreStorage.evaluate((restore) => restore());
  await expect(getEditorStatus(page)).toHaveText('4 characters · Saved');
});

test('regression 3: a composition survives an autosave, and Enter only confirms it', async ({
  page,
}) => {
  await openEditor(page, [{ sections: [''] }]);
  const session = await page.context().newCDPSession(page);
  const composeText = (text: string) =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await getBodies(page).tap();
  await composeText('にほん');
  await expect(getEditorStatus(page)).toHaveText('3 characters · Saved');
  await composeText('日本');
  await page.keyboard.insertText('日本');
  await expectBodies(page, ['日本']);
  await getButton(page, 'Undo').tap();
  await expectBodies(page, ['']);
  await getButton(page, 'Redo').tap();

  await getField(page, 'Title').tap();
  await composeText('題');
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await page.keyboard.insertText('題');
  await expect(getField(page, 'Title')).toBeFocused();
  await page.reload();
  await expectBodies(page, ['日本']);
  await expect(getField(page, 'Title')).toHaveValue('題');
});

test('regression 5: an autosave moves neither the cursor nor the scroll offset', async ({
  page,
}) => {
  await openEditor(page, [{ sections: [LONG_BODY] }]);
  await getScrollView(page).evaluate((element) => element.scrollTo(0, 2200));
  await selectRange(getBodies(page), 1000);
  await page.keyboard.type('one ');
  await expect(getEditorStatus(page)).toContainText('Saved');
  await page.keyboard.type('two ');
  await expectBodies(page, [`${LONG_BODY.slice(0, 1000)}one two ${LONG_BODY.slice(1000)}`]);
  expect(await readSelection(getBodies(page))).toEqual([1008, 1008]);
  await expect(getScrollView(page)).toHaveJSProperty('scrollTop', 2200);
});

test('the cursor stays above the toolbar as the body grows and the viewport shrinks', async ({
  page,
}) => {
  await openEditor(page, [{ sections: [''] }]);
  async function measureCaretClearance() {
    const [body, viewport] = [
      await getBodies(page).boundingBox(),
      await getScrollView(page).boundingBox(),
    ];
    const bodyPadding = 20;
    return viewport!.y + viewport!.height - (body!.y + body!.height - bodyPadding);
  }
  await page.touchscreen.tap(200, 500);
  await page.keyboard.type('a\n'.repeat(30));
  await expectBodies(page, ['a\n'.repeat(30)]);
  await expect(getBodies(page)).toHaveJSProperty('scrollTop', 0);
  await expect.poll(measureCaretClearance).toBeGreaterThanOrEqual(0);
  await page.setViewportSize({ width: 390, height: 450 });
  await expect.poll(measureCaretClearance).toBeGreaterThanOrEqual(0);
});

test('regression 6: an emoji on the title limit moves to the body whole', async ({ page }) => {
  const title = 'x'.repeat(118);
  await openEditor(page, [{ title, sections: ['body'] }]);
  await selectRange(getField(page, 'Title'), 118);
  await page.keyboard.insertText('👩‍👩‍👧');
  await page.keyboard.type('!');
  await expect(getField(page, 'Title')).toHaveValue(title);
  await expectBodies(page, ['👩‍👩‍👧!\nbody']);
  await expect(getToast(page)).toContainText('120 characters');
  await getButton(page, 'Back').tap();
  await expect(getNoteRow(page, title)).toContainText('👩‍👩‍👧!');
});

test('a paste over a limit continues in new sections, asks, or is refused', async ({ page }) => {
  await openEditor(page, [{ sections: ['<>'] }]);
  const readLengths = async () => (await readValues(getBodies(page))).map(({ length }) => length);
  const paragraph = `${'word '.repeat(11_999)}done.`;
  await selectRange(getBodies(page), 1);
  await pasteText(page, `${paragraph}\n\n${paragraph}`);
  await expect(getToast(page)).toContainText('Text continues in a new section');
  expect(await readSelection(getBodies(page).last())).toEqual([60_000, 60_000]);
  await getButton(page, 'Copy').tap();
  await expect(getToast(page)).toContainText('Prompt copied (120,004 characters)');
  expect((await readClipboard(page)) === `<${paragraph}\n\n${paragraph}>`).toBe(true);
  await getButton(page, 'Undo').tap();
  await expectBodies(page, ['<>']);

  await pasteText(page, 'x'.repeat(2_000_001));
  await expect(page.getByRole('dialog')).toContainText('2,000,000 characters');
  await getButton(page, 'OK').tap();
  await pasteText(page, `${paragraph}\n${paragraph}`);
  await expect(page.getByRole('dialog')).toContainText('100,000 characters');
  await getButton(page, 'Cancel').tap();
  await expectBodies(page, ['<>']);
  await page.keyboard.press('Control+V');
  await getButton(page, 'Split at line ends').tap();
  await expect.poll(readLengths).toEqual([60_002, 60_001]);
});
