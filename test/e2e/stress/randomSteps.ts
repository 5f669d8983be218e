import type { Page } from '@playwright/test';
import type { Random } from '../../edits/random';
import { CONTROL_SELECTOR } from '../accessibility/auditPage';
import { dragWithMouse, offsetPoint } from '../support/diagram';
import type { Point, Touchscreen } from '../support/touch';

const LONG_PRESS_DURATION_MS = 700;
/** A finger that rests this long starts no fling, which would scroll by the real clock. */
const REST_DURATION_MS = 100;
const MAX_DRAG_DISTANCE_PT = 200;
const TARGET_SELECTOR = `${CONTROL_SELECTOR},[data-testid$="-handle"]`;
const KEYS = [
  ...['Enter', 'Enter', 'Escape', 'Tab', 'Shift+Tab', 'Delete', 'Backspace', 'F2', 'Space', 'Shift+Delete'],
  ...['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown', 'Shift+ArrowDown', 'Alt+Shift+ArrowDown'],
  ...['a', 'c', 'd', 'f', 'i', 'l', 'm', 'q', 'v', 'Shift+C', 'Shift+D'],
  ...['a', 'c', 'd', 'f', 'k', 's', 'v', 'x', 'Enter', 'Delete', 'ArrowLeft', 'ArrowRight'].map(
    (key) => `Control+${key}`,
  ),
];

interface StepContext {
  readonly page: Page;
  readonly random: Random;
  /** Absent on a device with a mouse. */
  readonly touch?: Touchscreen;
}

interface Target extends Point {
  readonly label: string;
}

/** Performs a random input, and returns its description for the log. */
type Step = (context: StepContext) => Promise<string>;

function getViewportSize(page: Page): { width: number; height: number } {
  const size = page.viewportSize();
  if (size === null) throw new Error('page has no viewport size');
  return size;
}

function pickPoint({ page, random }: StepContext): Target {
  const { width, height } = getViewportSize(page);
  const [x, y] = [random.pickInteger(0, width - 1), random.pickInteger(0, height - 1)];
  return { x, y, label: `${x},${y}` };
}

/** Lists the centers of the controls, shapes and handles in the window, or in the top dialog if there is one. */
function listTargets(page: Page): Promise<Target[]> {
  return page.evaluate((selector) => {
    const scope = Array.from(document.querySelectorAll('[role="dialog"]')).at(-1) ?? document;
    return Array.from(scope.querySelectorAll(selector), (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2, label: element.ariaLabel ?? 'a handle' };
    }).filter(({ x, y }) => x > 0 && y > 0 && x < innerWidth && y < innerHeight);
  }, TARGET_SELECTOR);
}

/** By default leaves out Back, which has its own step, and the edges, which would outnumber the controls. */
async function pickTarget(context: StepContext, labelPattern = /^(?!Back$|.* from .* to )/): Promise<Target> {
  const targets = await listTargets(context.page);
  return context.random.pickItem(targets.filter(({ label }) => labelPattern.test(label))) ?? pickPoint(context);
}

async function tapAt({ page, touch }: StepContext, target: Target): Promise<string> {
  await (touch ? touch.tap(target) : page.mouse.click(target.x, target.y));
  return `tap ${target.label}`;
}

const tapTarget: Step = async (context) => tapAt(context, await pickTarget(context));

const tapPoint: Step = (context) => tapAt(context, pickPoint(context));

const tapEdge: Step = async (context) => tapAt(context, await pickTarget(context, / from .* to /));

const openLogic: Step = async (context) => doubleTapAt(context, await pickTarget(context, /, Decision\./));

const doubleTapTarget: Step = async (context) => doubleTapAt(context, await pickTarget(context));

async function doubleTapAt(context: StepContext, target: Target): Promise<string> {
  await (context.touch ? context.touch.doubleTap(target) : context.page.mouse.dblclick(target.x, target.y));
  return `double tap ${target.label}`;
}

const requestContextMenu: Step = async (context) => {
  const { page, touch } = context;
  const target = await pickTarget(context);
  if (touch) {
    await touch.press(target);
    await page.clock.runFor(LONG_PRESS_DURATION_MS);
    await touch.release();
  } else {
    await page.mouse.click(target.x, target.y, { button: 'right' });
  }
  return `long press or right click ${target.label}`;
};

async function dragFingers(page: Page, touch: Touchscreen, origins: Point[], targets: Point[]): Promise<void> {
  await touch.press(...origins);
  await touch.moveTo(...targets);
  await page.waitForTimeout(REST_DURATION_MS);
  await touch.release();
}

const dragTarget: Step = async (context) => {
  const { page, touch } = context;
  const origin = await pickTarget(context);
  const target = await pickTarget(context);
  await (touch ? dragFingers(page, touch, [origin], [target]) : dragWithMouse(page, origin, target));
  return `drag ${origin.label} to ${target.label}`;
};

const panAndZoom: Step = async (context) => {
  const { page, random, touch } = context;
  const origin = pickPoint(context);
  const distance = random.pickInteger(-MAX_DRAG_DISTANCE_PT, MAX_DRAG_DISTANCE_PT);
  if (touch) {
    const secondFinger = offsetPoint(origin, 0, MAX_DRAG_DISTANCE_PT);
    await dragFingers(page, touch, [origin, secondFinger], [offsetPoint(origin, 0, distance / 2), secondFinger]);
  } else {
    await page.mouse.move(origin.x, origin.y);
    await page.mouse.wheel(0, distance);
  }
  return `pinch or wheel by ${distance} at ${origin.label}`;
};

async function pressKey(page: Page, key: string): Promise<string> {
  await page.keyboard.press(key);
  return `press ${key}`;
}

const pressRandomKey: Step = ({ page, random }) => pressKey(page, random.pickOption(['Enter', ...KEYS]));

const undoOrRedo: Step = ({ page, random }) => pressKey(page, random.pickOption(['Control+z', 'Control+Shift+Z']));

const typeText: Step = async ({ page, random }) => {
  const text = random.pickText();
  await page.keyboard.insertText(text);
  return `type ${JSON.stringify(text)}`;
};

const navigateBack: Step = async (context) => {
  const button = (await listTargets(context.page)).find(({ label }) => label === 'Back');
  return button ? tapAt(context, button) : pressKey(context.page, 'Escape');
};

const rotateWindow: Step = async ({ page }) => {
  const { width, height } = getViewportSize(page);
  await page.setViewportSize({ width: height, height: width });
  return 'rotate';
};

const STEP_WEIGHTS: readonly (readonly [Step, number])[] = [
  [tapTarget, 12],
  [pressRandomKey, 6],
  [dragTarget, 4],
  [doubleTapTarget, 2],
  [typeText, 2],
  [undoOrRedo, 2],
  [openLogic, 1],
  [tapEdge, 1],
  [tapPoint, 1],
  [requestContextMenu, 1],
  [panAndZoom, 1],
  [navigateBack, 1],
  [rotateWindow, 1],
];

const STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array<Step>(weight).fill(step));

export function performRandomStep(context: StepContext): Promise<string> {
  return context.random.pickOption([tapTarget, ...STEPS])(context);
}
