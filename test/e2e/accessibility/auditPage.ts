import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

declare const axe: typeof axeCore;

const MIN_TARGET_PT = 44;
const CONTROL_ROLES = ['button', 'menuitem', 'radio', 'tab', 'option', 'rowheader', 'columnheader', 'link'];
export const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[role="cell"][tabindex]',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(',');

/** Describes each element in which axe-core finds a serious or critical violation. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeCore.source);
  // This rule wants a row's description in its name too. `listMislabelledControls` asks for the label alone.
  const rules = { 'label-content-name-mismatch': { enabled: false } };
  const violations = await page.evaluate(
    async (options) => (await axe.run({ ...options, resultTypes: ['violations'] })).violations,
    { rules },
  );
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
  return [...descriptions, ...(await listMislabelledControls(page))];
}

/** Describes each control that voice control cannot address, because its name has none of the words that it shows. */
function listMislabelledControls(page: Page): Promise<string[]> {
  return page.locator('[role="button"], [role="menuitem"], [role="radio"], [role="tab"]').evaluateAll((controls) =>
    controls.flatMap((control) => {
      const name = control.ariaLabel?.toLowerCase();
      const text = control instanceof HTMLElement && control.checkVisibility() ? control.innerText : '';
      const words = text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
      const isMislabelled = name !== undefined && words.length > 0 && !words.some((word) => name.includes(word));
      return isMislabelled ? [`mislabelled: "${text}" is named "${name}"`] : [];
    }),
  );
}

/**
 * Describes each control that is under 44 pt wide or high. The shapes and edges of the diagram take no pointer events:
 * the canvas hit-tests them with its own margin. A cell's input forms one target with its caption, "Rule 3 · Age".
 */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls
        .filter((control) => control.checkVisibility() && getComputedStyle(control).pointerEvents !== 'none')
        .map((control) => ({ label: control.ariaLabel, bounds: control.getBoundingClientRect() }))
        .filter(({ label }) => !label?.includes(' · '))
        .filter(({ bounds }) => Math.round(Math.min(bounds.width, bounds.height)) < minimumSize)
        .map(({ label, bounds }) => `small-target: ${label} is ${bounds.width} x ${bounds.height} pt`),
    MIN_TARGET_PT,
  );
}
