// `npm run capture:screenshots -- --project phone --grep table` captures some variants and states only.
import path from 'node:path';
import { STATES_BY_AREA } from '../states/appStates';
import { test } from '../states/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Some states are reached by a shortcut, which leaves a focus ring that a finger would not. */
const TOUCH_STYLE = ':focus-visible { outline: none !important; }';

for (const { name, reachState } of Object.values(STATES_BY_AREA).flat()) {
  test(name, async ({ app, page, hasTouch }, { project }) => {
    await reachState(app);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      style: hasTouch ? TOUCH_STYLE : undefined,
    });
  });
}
