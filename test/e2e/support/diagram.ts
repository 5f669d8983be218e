import { expect, type Locator, type Page } from '@playwright/test';
import { getCenter, type Point, type Touchscreen } from './touch';

export interface Box extends Point {
  readonly width: number;
  readonly height: number;
}

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Waits until the view is at rest and the accessible elements are where the shapes are drawn. */
export async function waitForCanvas(page: Page): Promise<void> {
  await expect(page.getByTestId('diagram')).toHaveAttribute('aria-busy', 'false');
}

/**
 * The accessible element over each shape in view, or over the one named `name`. Its label has the kind and the
 * connections. Pointers pass through it, so press it with `tapShape` or `clickShape`.
 */
export function getShape(page: Page, name?: string): Locator {
  const shapes = page.getByTestId('diagram-shape');
  return name === undefined ? shapes : shapes.and(page.getByLabel(new RegExp(`^${escapePattern(name)}, `)));
}

/** The accessible element at the midpoint of each edge in view, or of the one between two named elements. */
export function getEdge(page: Page, sourceName?: string, targetName?: string): Locator {
  const edges = page.getByTestId('diagram-edge');
  return sourceName === undefined ? edges : edges.and(page.getByLabel(` from ${sourceName} to ${targetName}`));
}

export function getSelectedShapes(page: Page): Locator {
  return getShape(page).and(page.locator('[aria-selected="true"]'));
}

export function getRenameField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Name|Text) on the diagram$/ });
}

/** In window coordinates, cut off at the border of the canvas. */
export async function getShapeBox(page: Page, name: string): Promise<Box> {
  await waitForCanvas(page);
  const box = await getShape(page, name).boundingBox();
  if (box === null) throw new Error(`The shape named ${name} has no bounding box`);
  return box;
}

export async function getShapeCenter(page: Page, name: string): Promise<Point> {
  await waitForCanvas(page);
  return getCenter(getShape(page, name));
}

export async function getHandleCenter(
  page: Page,
  type: 'connect' | 'resize' | 'divider' | 'edgeEnd' | 'bend' | 'midpoint',
  index = 0,
): Promise<Point> {
  await waitForCanvas(page);
  return getCenter(page.getByTestId(`${type}-handle`).nth(index));
}

/** Taps a shape. Two such taps on one shape in quick succession are a double tap. */
export async function tapShape(page: Page, touch: Touchscreen, name: string): Promise<void> {
  await touch.tap(await getShapeCenter(page, name));
}

export async function clickShape(page: Page, name: string, options?: Parameters<Page['mouse']['click']>[2]) {
  const { x, y } = await getShapeCenter(page, name);
  await page.mouse.click(x, y, options);
}

export async function dragWithMouse(page: Page, origin: Point, target: Point): Promise<void> {
  await page.mouse.move(origin.x, origin.y);
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 6 });
  await page.mouse.up();
}

/** Types over the name that a new or renamed element is waiting with, and confirms it. */
export async function enterName(page: Page, name: string): Promise<void> {
  await expect(getRenameField(page)).toBeFocused();
  await getRenameField(page).fill(name);
  await page.keyboard.press('Enter');
  await expect(getRenameField(page)).toBeHidden();
  await waitForCanvas(page);
}

/** Presses a quick-create button of the selection, such as `Add before: Input data`, and names the new element. */
export async function quickCreate(page: Page, buttonLabel: string, name: string): Promise<void> {
  await waitForCanvas(page);
  await page.getByTestId('quick-create').getByRole('button', { name: buttonLabel, exact: true }).click();
  await enterName(page, name);
}

export function offsetPoint({ x, y }: Point, deltaX: number, deltaY: number): Point {
  return { x: x + deltaX, y: y + deltaY };
}

/** Returns the stored bounds of the element with `elementId` in the saved text `modelText`. */
export function readShapeBounds(modelText: string, elementId: string): Box {
  const attributes = new RegExp(`dmnElementRef="${escapePattern(elementId)}"[^>]*>\\s*<dc:Bounds([^>]*)>`).exec(
    modelText,
  )?.[1];
  if (attributes === undefined) throw new Error(`modelText has no shape for elementId ${elementId}`);
  const readNumber = (name: string): number => Number(new RegExp(` ${name}="([^"]*)"`).exec(attributes)?.[1]);
  return { x: readNumber('x'), y: readNumber('y'), width: readNumber('width'), height: readNumber('height') };
}
