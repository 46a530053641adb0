import { chromium, type Page } from '@playwright/test';
import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { findChromiumPath } from '../../support/chromium';
import { DESKTOP } from '../../support/fixtures';

/** A checkpoint is the start of a write transaction, a sync request, or a newly painted "Saved". */
interface KillPoint {
  checkpointIndex: number;
  delayMs: number;
}

export interface KillableBrowser {
  page: Page;
  /** Each text that the focused field held in a frame that showed "Saved". */
  savedTexts: string[];
  /** Kills at `killPoint`, or when `runActivity` ends. Returns whether it was interrupted. */
  killDuring(runActivity: () => Promise<void>, killPoint: KillPoint): Promise<boolean>;
  close(): Promise<void>;
}

declare function reportCheckpoint(savedText?: string): void;

/** Runs in the page. */
function observeCheckpoints() {
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...parameters) {
    if (parameters[1] === 'readwrite') reportCheckpoint();
    return transaction.apply(this, parameters);
  };
  let savedText: string | undefined;
  requestAnimationFrame(function inspectFrame() {
    requestAnimationFrame(inspectFrame);
    const field = document.activeElement;
    const status = document.querySelector('[data-testid=editor-status]:not([aria-hidden=true] *)');
    if (!(field instanceof HTMLTextAreaElement) || !status?.textContent.endsWith('· Saved')) return;
    if (field.value !== savedText) reportCheckpoint((savedText = field.value));
  });
}

/** Launches a Chromium whose storage persists in `profileDirectory`. */
export async function launchKillableBrowser(
  profileDirectory: string,
  baseURL: string,
): Promise<KillableBrowser> {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...DESKTOP,
    baseURL,
    executablePath: findChromiumPath(),
    serviceWorkers: 'block',
  });
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const processId = processInfo.find(({ type }) => type === 'browser')!.id;
  const page = context.pages()[0]!;
  const events = new EventEmitter();
  const savedTexts: string[] = [];

  page.on('request', (request) => request.url().includes('/sync/') && events.emit('checkpoint'));
  await page.exposeFunction('reportCheckpoint', (savedText?: string) => {
    if (savedText !== undefined) savedTexts.push(savedText);
    events.emit('checkpoint');
  });
  await page.addInitScript(observeCheckpoints);

  return {
    page,
    savedTexts,
    async killDuring(runActivity, { checkpointIndex, delayMs }) {
      const killPointReached = new Promise<true>((resolve) => {
        let index = 0;
        events.on('checkpoint', () => index++ === checkpointIndex && resolve(delay(delayMs, true)));
      });
      // The race also absorbs the rejection that the kill causes in the activity.
      const isInterrupted = await Promise.race([killPointReached, runActivity().then(() => false)]);
      const closed = context.waitForEvent('close');
      // Playwright makes the browser a process group leader, so no child survives to flush a write.
      process.kill(-processId, 'SIGKILL');
      await closed;
      return isInterrupted;
    },
    close: () => context.close(),
  };
}
