import { expect, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A control that a pointer can hit at its centre. */
export interface Control extends Point {
  role: string;
  name: string;
}

/** Runs in the page. `violations` names each invariant that the current frame breaks. */
function inspectScreen() {
  const listExposed = (selector: string) => [
    ...document.querySelectorAll(`:is(${selector}):not([aria-hidden=true], [aria-hidden=true] *)`),
  ];
  const controls = listExposed(
    'button, a, input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio]',
  ).flatMap((element): Control[] => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [Math.round(left + width / 2), Math.round(top + height / 2)];
    if (!element.contains(document.elementFromPoint(x, y))) return [];
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    return [{ x, y, name, role: element.role ?? element.localName }];
  });

  const violations: string[] = [];
  if (controls.length === 0) violations.push('No control is reachable');
  if (document.activeElement?.matches('[aria-hidden=true] :is(input, textarea)')) {
    violations.push(`The hidden field "${document.activeElement.ariaLabel}" has the focus`);
  }
  if (listExposed('[role=tablist]').length === 0) return { controls, violations };

  const pager = listExposed('[data-testid=tab-pager]')[0]!;
  const activeTabs = listExposed('[role=tab][aria-selected=true]');
  const panels = listExposed('[role=tabpanel]');
  const tabName = activeTabs[0]?.ariaLabel;
  if (activeTabs.length !== 1) violations.push(`${activeTabs.length} tabs are active`);
  if (panels.length !== 1) violations.push(`${panels.length} tab panels are exposed`);
  for (const panel of panels) {
    const offset = panel.getBoundingClientRect().left - pager.getBoundingClientRect().left;
    if (Math.abs(offset) > 1) violations.push(`The active panel is offset by ${offset} px`);
    if (panel.ariaLabel !== tabName) {
      violations.push(`Tab "${tabName}" shows the panel "${panel.ariaLabel}"`);
    }
  }
  for (const status of listExposed('[data-testid=editor-status]')) {
    const heading = status.parentElement?.parentElement?.querySelector('[role=heading]');
    if (heading?.textContent !== tabName) {
      violations.push(`Tab "${tabName}" shows a note of "${heading?.textContent}"`);
    }
  }
  return { controls, violations };
}

/** Waits until the screen meets every invariant, as it must once transitions end. */
export async function waitForValidScreen(page: Page): Promise<Control[]> {
  let screen = await page.evaluate(inspectScreen);
  if (screen.violations.length > 0) {
    await expect
      .poll(async () => (screen = await page.evaluate(inspectScreen)).violations, {
        intervals: [30],
      })
      .toEqual([]);
  }
  return screen.controls;
}
