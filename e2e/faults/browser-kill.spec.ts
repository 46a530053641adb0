import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { WorkspaceSeed } from '../../dev/seedWorkspace';
import { signInWithPassword } from '../support/account';
import { openApp } from '../support/app';
import { expectSynced, test as base } from '../support/sync';
import {
  createImportScenario,
  createReorderScenario,
  createSyncScenario,
  createTypingScenario,
  type KillScenario,
} from './support/kill-scenarios';
import { launchKillableBrowser, type KillableBrowser } from './support/killable-browser';
import { pickInteger, planRuns, readIntegerVariable, type Random } from './support/runs';

const LOCAL_SCENARIOS = {
  typing: createTypingScenario,
  reordering: createReorderScenario,
  import: createImportScenario,
};
const SCENARIO_COUNT = Object.keys(LOCAL_SCENARIOS).length + 1;
const KILL_COUNT = readIntegerVariable('FAULT_KILL_COUNT', SCENARIO_COUNT);
const MAX_KILLS_PER_RUN = 10;
const MAX_KILL_DELAY_MS = 400;

type LaunchBrowser = (seed?: WorkspaceSeed) => Promise<KillableBrowser>;

/** Every browser of one test uses the same profile. */
const test = base.extend<{ launchBrowser: LaunchBrowser }>({
  async launchBrowser({ backend, pageErrors }, provide) {
    const profileDirectory = await mkdtemp(path.join(tmpdir(), 'softreturn-profile-'));
    let browser: KillableBrowser | undefined;
    await provide(async (seed) => {
      browser = await launchKillableBrowser(profileDirectory, backend.url);
      browser.page.on('pageerror', (error) => pageErrors.push(error));
      await openApp(browser.page, seed);
      return browser;
    });
    await browser?.close();
    await rm(profileDirectory, { recursive: true, maxRetries: 5 });
  },
});

test.describe.configure({ timeout: 90_000 * Math.min(MAX_KILLS_PER_RUN, KILL_COUNT) });

function planKillRuns(activityName: string) {
  const name = `SIGKILL during ${activityName} loses and duplicates nothing`;
  return planRuns(name, Math.ceil(KILL_COUNT / SCENARIO_COUNT), MAX_KILLS_PER_RUN);
}

async function runKillCycles(
  initialBrowser: KillableBrowser,
  launchBrowser: LaunchBrowser,
  { scenario, random, killCount }: { scenario: KillScenario; random: Random; killCount: number },
) {
  let browser = initialBrowser;
  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    const killPoint = {
      checkpointIndex: pickInteger(random, scenario.checkpointCount),
      // Skewed towards 0, where the checkpoint's transaction or request is still in flight.
      delayMs: Math.floor(random() ** 4 * MAX_KILL_DELAY_MS),
    };
    await test.step(`kill ${killIndex + 1} at ${JSON.stringify(killPoint)}`, async () => {
      const { page, savedTexts } = browser;
      await scenario.prepareActivity(page);
      const isInterrupted = await browser.killDuring(() => scenario.runActivity(page), killPoint);
      test.info().annotations.push({
        type: 'kill',
        description: JSON.stringify({ ...killPoint, isInterrupted, savedCount: savedTexts.length }),
      });
      browser = await launchBrowser();
      await scenario.verifyRecovery(browser.page, savedTexts);
    });
  }
}

for (const [activityName, createScenario] of Object.entries(LOCAL_SCENARIOS)) {
  for (const { title, stepCount: killCount, createRandom } of planKillRuns(activityName)) {
    test(title, async ({ launchBrowser }) => {
      const random = createRandom();
      const scenario = createScenario(random);
      const browser = await launchBrowser(scenario.seed);
      await runKillCycles(browser, launchBrowser, { scenario, random, killCount });
    });
  }
}

for (const { title, stepCount: killCount, createRandom } of planKillRuns('sync')) {
  test(title, async ({ launchBrowser, account }) => {
    const random = createRandom();
    const scenario = createSyncScenario(random, account);
    const browser = await launchBrowser(scenario.seed);
    await signInWithPassword(browser.page, account);
    await expectSynced(browser.page);
    // Chromium writes cookies to disk every 30 s and on exit, so a kill would drop the new session.
    await browser.close();
    await runKillCycles(await launchBrowser(), launchBrowser, { scenario, random, killCount });
  });
}
