import type { Page } from '@playwright/test';
import { WIDE_LAYOUT_MIN_WIDTH } from '../../../app/design/tokens';
import { startTouch } from '../../support/touch';
import { pickInteger, pickItem, type Random } from './runs';
import type { Control, Point } from './screen-inspection';

interface InputContext {
  page: Page;
  random: Random;
  controls: Control[];
  hasTouch: boolean;
  initialWidth: number;
}

interface Input {
  description: string;
  perform(): Promise<unknown>;
}

const KEYS = `Escape Escape Enter Enter Space Tab Tab Shift+Tab Backspace Delete ArrowLeft
ArrowRight ArrowUp ArrowDown Home End PageDown F2 ContextMenu ? Shift+Enter Control+A Control+Z
Control+Shift+Z Control+X Control+V`.split(/\s+/);
const SHORTCUT_KEYS = [...'1239JJLLKODDSHYU'];
const TEXTS = ['a', 'the ', ' ', 'café 東京 👩‍👩‍👧', 'one\n\ntwo', '<b>&"\\(', 'long '.repeat(30)];

function pickPoint({ page, random }: InputContext): Control {
  const { width, height } = page.viewportSize()!;
  return { x: pickInteger(random, width), y: pickInteger(random, height), role: 'point', name: '' };
}

/** Favours the tab strip, and sometimes ignores the controls. */
function pickTarget(context: InputContext): Control {
  const { random, controls } = context;
  const tabs = controls.filter(({ role }) => role === 'tab');
  const value = random();
  if (value < 0.1) return pickPoint(context);
  return pickItem(random, value < 0.25 && tabs.length > 0 ? tabs : controls);
}

function describeTarget({ role, name, x, y }: Control) {
  return `${role} ${JSON.stringify(name)} at ${x},${y}`;
}

async function dragPointer(context: InputContext, start: Point, end: Point, isHeld: boolean) {
  const { page, hasTouch } = context;
  if (hasTouch) {
    const touch = await startTouch(page, { x: start.x, y: start.y });
    if (isHeld) await touch.holdStill();
    if (end !== start) await touch.moveTo(end, 4);
    return touch.endTouch();
  }
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
}

function createTap(context: InputContext): Input {
  const { page, random, hasTouch } = context;
  const target = pickTarget(context);
  const clickCount = random() < 0.15 ? 2 : 1;
  return {
    description: `tap ${clickCount}× ${describeTarget(target)}`,
    async perform() {
      if (!hasTouch) return page.mouse.click(target.x, target.y, { clickCount });
      for (let index = 0; index < clickCount; index += 1) {
        await page.touchscreen.tap(target.x, target.y);
      }
    },
  };
}

function createMenuPress(context: InputContext): Input {
  const { page, hasTouch } = context;
  const target = pickTarget(context);
  return {
    description: `${hasTouch ? 'long-press' : 'right-click'} ${describeTarget(target)}`,
    perform: () =>
      hasTouch
        ? dragPointer(context, target, target, true)
        : page.mouse.click(target.x, target.y, { button: 'right' }),
  };
}

function createDrag(context: InputContext): Input {
  const [start, end] = [pickTarget(context), pickTarget(context)];
  const isHeld = context.random() < 0.5;
  return {
    description: `drag ${describeTarget(start)} to ${describeTarget(end)}, isHeld ${isHeld}`,
    perform: () => dragPointer(context, start, end, isHeld),
  };
}

function createSwipe(context: InputContext): Input {
  const { page, random, hasTouch } = context;
  const [start, { x, y }] = [pickPoint(context), pickPoint(context)];
  const end = random() < 0.7 ? { x, y: start.y } : { x: start.x, y };
  return {
    description: `swipe from ${start.x},${start.y} to ${end.x},${end.y}`,
    async perform() {
      if (hasTouch) return dragPointer(context, start, end, false);
      await page.mouse.move(start.x, start.y);
      await page.mouse.wheel(start.x - end.x, start.y - end.y);
    },
  };
}

function createKeyPress({ page, random }: InputContext): Input {
  const key =
    random() < 0.4 ? `Alt+Shift+${pickItem(random, SHORTCUT_KEYS)}` : pickItem(random, KEYS);
  return { description: `press ${key}`, perform: () => page.keyboard.press(key) };
}

function createTextInput({ page, random }: InputContext): Input {
  const text = pickItem(random, TEXTS);
  return {
    description: `insert ${JSON.stringify(text.slice(0, 20))}`,
    async perform() {
      // Unlike a key press, `insertText` also writes to a field that has lost the focus.
      const hasFocusedField = (await page.locator(':is(input, textarea):focus').count()) > 0;
      await (hasFocusedField ? page.keyboard.insertText(text) : page.keyboard.press(text[0]!));
    },
  };
}

function createHistoryTraversal({ page, random }: InputContext): Input {
  // The Navigation API lists same-origin entries only, so the page never leaves the app.
  const expression =
    random() < 0.75
      ? 'navigation.canGoBack && history.back()'
      : 'navigation.canGoForward && history.forward()';
  return { description: expression, perform: () => page.evaluate(expression) };
}

/** Alternates between the initial width and one on the other side of the layout breakpoint. */
function createResize({ page, random, initialWidth }: InputContext): Input {
  const { width: currentWidth, height } = page.viewportSize()!;
  const otherWidths =
    initialWidth < WIDE_LAYOUT_MIN_WIDTH
      ? [WIDE_LAYOUT_MIN_WIDTH, 1280]
      : [WIDE_LAYOUT_MIN_WIDTH - 1, 390];
  const width = currentWidth === initialWidth ? pickItem(random, otherWidths) : initialWidth;
  return {
    description: `resize to ${width}`,
    perform: () => page.setViewportSize({ width, height }),
  };
}

export function pickInput(context: InputContext): Input {
  const isResized = context.page.viewportSize()!.width !== context.initialWidth;
  const weightedFactories = [
    [createTap, 42],
    [createMenuPress, 6],
    [createDrag, 8],
    [createSwipe, 8],
    [createKeyPress, 22],
    [createTextInput, 8],
    [createHistoryTraversal, 4],
    [createResize, isResized ? 10 : 2],
  ] as const;
  const factories = weightedFactories.flatMap(([createInput, weight]) =>
    Array.from({ length: weight }, () => createInput),
  );
  return pickItem(context.random, factories)(context);
}
