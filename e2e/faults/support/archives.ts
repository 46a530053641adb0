import { expect, type Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { generateText } from '../../../bench/support/generate-workspace';
import { getButton } from '../../support/app';
import { chooseFiles } from '../../support/files';
import type { Random } from './runs';
import { readStoredTabs } from './stored-workspace';

/** The path is `<tab name>/<note title>.md`. */
export type MarkdownFile = [path: string, text: string];

function formatMarkdown(sections: readonly { heading: string; body: string }[]) {
  return sections.map(({ heading, body }) => `# ${heading}\n${body}\n`).join('\n');
}

export function generateMarkdownFiles(
  random: Random,
  tabName: string,
  { noteCount, bodyLength }: { noteCount: number; bodyLength: number },
) {
  return Array.from({ length: noteCount }, (_, index): MarkdownFile => {
    const sections = ['Goal', 'Context', 'Format'].map((heading) => ({
      heading,
      body: generateText(random, bodyLength).trim(),
    }));
    return [`${tabName}/Note ${index}.md`, formatMarkdown(sections)];
  });
}

/** Returns every stored note as the file that it would be imported from, sorted. */
export async function readStoredFiles(page: Page) {
  return (await readStoredTabs(page))
    .flatMap(({ name, notes }) =>
      notes.map((note): MarkdownFile => [
        `${name}/${note.title}.md`,
        formatMarkdown(note.sections),
      ]),
    )
    .sort();
}

export async function startImport(page: Page, files: MarkdownFile[]) {
  const archive = zipSync(Object.fromEntries(files.map(([path, text]) => [path, strToU8(text)])));
  await getButton(page, 'Settings').click();
  await chooseFiles(getButton(page, /^Import/), {
    name: 'notes.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(archive),
  });
}

export async function runImport(page: Page, files: MarkdownFile[]) {
  await startImport(page, files);
  const report = page.getByRole('dialog', { name: /Import finished|Nothing imported/ });
  await expect(report).toBeVisible({ timeout: 60_000 });
  await getButton(report, 'Done').click();
}
