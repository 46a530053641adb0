import { expectNoAxeViolations, getButton, getToast, readClipboard } from './support/app';
import { getBodies, openEditor } from './support/editor';
import { DESKTOP, expect, test } from './support/fixtures';

const NOTE = {
  title: 'Checkout bug',
  sections: [{ heading: 'Goal', body: 'Fix bug' }, 'Be brief'],
};
const PROMPT = 'Goal\nFix bug\n\nBe brief';

test('acceptance 3: Copy joins the sections, and reports only a write that succeeded', async ({
  page,
}) => {
  await openEditor(page, [NOTE]);
  await getButton(page, 'Copy').tap();
  await expect(getToast(page)).toHaveText('Prompt copied (22 characters)Website · Checkout bug');
  expect(await readClipboard(page)).toBe(PROMPT);

  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await getButton(page, 'Copy').tap();
  await expect(getToast(page)).toContainText('Couldn’t copy');
});

test('acceptance 4, regression 4: Copy is disabled until there is text, then copies it as typed', async ({
  page,
}) => {
  await openEditor(page, [{ title: 'Only a title', sections: ['', ' \n'] }]);
  await expect(getButton(page, 'Copy')).toBeDisabled();
  await expect(getButton(page, 'Share')).toBeDisabled();
  await expect(page.getByText('Nothing to copy')).toBeVisible();
  await expectNoAxeViolations(page);

  await getBodies(page).first().pressSequentially('run --force "now"');
  await getButton(page, 'Copy').tap();
  await expect.poll(() => readClipboard(page)).toBe('run --force "now"');
  await expect(getBodies(page).first()).toBeFocused();
});

test('Share passes the prompt to the share sheet, and a dismissal shows nothing', async ({
  page,
}) => {
  await openEditor(page, [NOTE]);
  const shared = await page.evaluateHandle(() => {
    const calls: unknown[] = [];
    navigator.share = (data) => {
      calls.push(data);
      return Promise.reject(new DOMException('', 'AbortError'));
    };
    return calls;
  });
  await getButton(page, 'Share').tap();
  await expect.poll(() => shared.jsonValue()).toEqual([{ text: PROMPT }]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getToast(page)).toBeEmpty();
});

test('regression 7: a prompt that the share sheet refuses is copied, with the reason', async ({
  page,
}) => {
  await openEditor(page, [{ sections: Array(6).fill(`${'word '.repeat(19_999)}done.`) }]);
  await page.evaluate(() => {
    navigator.share = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await getButton(page, 'Share').tap();
  await expect(page.getByRole('dialog')).toContainText('couldn’t be shared, so it was copied');
  expect((await readClipboard(page)).length).toBe(600_010);
});

test.describe('desktop', () => {
  test.use(DESKTOP);

  test('without a share sheet, Share copies and links to chat apps without the prompt', async ({
    page,
  }) => {
    await openEditor(page, [NOTE]);
    await page.evaluate(() => void Object.assign(navigator, { share: undefined }));
    await getButton(page, 'Share').click();
    await expect(page.getByRole('dialog')).toContainText('This browser can’t share text');
    expect(await readClipboard(page)).toBe(PROMPT);
    await expectNoAxeViolations(page);
    await expect(page.getByRole('link', { name: 'ChatGPT' })).toHaveAttribute(
      'href',
      'https://chatgpt.com/',
    );
  });
});
