import type { AppDriver, AppState } from '../../states/AppDriver';
import { STATES_BY_AREA } from '../../states/appStates';
import { test } from '../../states/test';
import { DESKTOP } from '../support/devices';
import { expect } from '../support/test';
import { listSeriousViolations, listSmallTargets } from './auditPage';

const STATE_TIMEOUT_MS = 60_000;

/** The states of an area share one page, which halves the time that each takes. */
async function auditStates(
  app: AppDriver,
  states: readonly AppState[],
  listFaults: () => Promise<string[]>,
): Promise<void> {
  test.setTimeout(states.length * STATE_TIMEOUT_MS);
  for (const { name, reachState } of states) {
    await test.step(name, async () => {
      await reachState(app);
      await expect.configure({ soft: true }).poll(listFaults, name).toEqual([]);
      await app.resetApp();
    });
  }
}

for (const [area, states] of Object.entries(STATES_BY_AREA)) {
  test(`on a phone, no ${area} state has a serious violation or a target under 44 pt`, async ({ app, page }) => {
    await auditStates(app, states, async () => [
      ...(await listSeriousViolations(page)),
      ...(await listSmallTargets(page)),
    ]);
  });

  test.describe('on a desktop in the dark theme', () => {
    test.use({ ...DESKTOP, theme: 'dark' });

    test(`no ${area} state has a serious violation`, async ({ app, page }) => {
      await auditStates(app, states, () => listSeriousViolations(page));
    });
  });
}
