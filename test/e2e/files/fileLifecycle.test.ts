import type { Page } from '@playwright/test';
import { enterName, getEdge, getShape, tapShape } from '../support/diagram';
import { openExampleModel, openModel, pickFile, readDownload, saveModel } from '../support/files';
import { expect, test } from '../support/test';
import type { Touchscreen } from '../support/touch';

const VENDOR_EXTENSION = `<extensionElements>
      <acme:review  status='open'>Checked by <acme:team/> &amp; <![CDATA[<legal>]]></acme:review>
    </extensionElements>`;

const DMN_11_MODEL = `<?xml version="1.0" encoding="UTF-8"?>
<definitions xmlns="http://www.omg.org/spec/DMN/20151101/dmn.xsd" xmlns:acme="urn:acme"
    id="claims" name="Claims" namespace="urn:claims">
  <!-- Owned by the claims team -->
  <inputData id="amount" name="Amount"/>
  <decision id="triage" name="Triage" acme:priority="7">
    ${VENDOR_EXTENSION}
    <informationRequirement><requiredInput href="#amount"/></informationRequirement>
  </decision>
</definitions>
`;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function renameShape(page: Page, touch: Touchscreen, name: string, newName: string): Promise<void> {
  await tapShape(page, touch, name);
  await pressButton(page, 'Rename');
  await enterName(page, newName);
}

function countRecoveryCopies(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open('terrace-private-files');
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('files').objectStore('files').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

test('acceptance check 8: a DMN 1.1 file gets a layout, and its saved bytes keep the extension', async ({
  page,
  touch,
}) => {
  await openModel(page, DMN_11_MODEL);
  await expect(getEdge(page, 'Amount', 'Triage')).toHaveCount(1);
  expect(await saveModel(page)).toBe(DMN_11_MODEL);

  await renameShape(page, touch, 'Triage', 'Routing');

  expect(await saveModel(page)).toBe(DMN_11_MODEL.replace('name="Triage"', 'name="Routing"'));
});

test('acceptance check 12: a renamed text file gets the read error and changes nothing', async ({ page, touch }) => {
  await openModel(page, DMN_11_MODEL);
  await renameShape(page, touch, 'Triage', 'Routing');

  await pickFile(page, () => page.keyboard.press('ControlOrMeta+o'), 'notes.dmn', 'Call the claims team on Monday.');

  await expect(page.getByRole('dialog', { name: 'This file could not be read as a DMN model' })).toContainText(
    'It is not valid XML',
  );
  await pressButton(page, 'OK');
  await expect(getShape(page, 'Routing')).toHaveCount(1);
  await expect(page.getByText('Edited · DMN 1.1')).toBeVisible();
});

test('leaving asks about unsaved changes, and the saved file reopens after a restart', async ({ page, touch }) => {
  await openModel(page, DMN_11_MODEL);
  await renameShape(page, touch, 'Triage', 'Routing');
  const prompt = page.getByRole('dialog', { name: 'Save changes to “Claims”?' });

  await pressButton(page, 'Back');
  await prompt.getByRole('button', { name: 'Cancel' }).click();
  await pressButton(page, 'Back');
  await prompt.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Models' })).toBeVisible();
  await page.reload();
  await pressButton(page, 'Claims');

  await expect(getShape(page, 'Routing')).toHaveCount(1);
});

test('an edit that was never saved is restored after a restart', async ({ page, touch }) => {
  await openExampleModel(page);
  await renameShape(page, touch, 'Affordability', 'Budget');
  await expect.poll(() => countRecoveryCopies(page)).toBe(1);

  await page.reload();
  await pressButton(page, 'Restore');

  await expect(getShape(page, 'Budget')).toHaveCount(1);
});

test('a name that is still being typed is restored after a restart', async ({ page, touch }) => {
  await openExampleModel(page);
  await tapShape(page, touch, 'Affordability');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox').fill('Budget');
  await expect.poll(() => countRecoveryCopies(page)).toBe(1);

  await page.reload();
  await pressButton(page, 'Restore');

  await expect(getShape(page, 'Budget')).toHaveCount(1);
});

test('a file newer than DMN 1.5 opens read-only, and its copy is identical', async ({ page }) => {
  const model = DMN_11_MODEL.replace(/xmlns="[^"]+"/, 'xmlns="https://www.omg.org/spec/DMN/20240513/MODEL/"');
  await openModel(page, model);
  await expect(page.getByText('This file is newer than DMN 1.5.')).toBeVisible();

  await pressButton(page, 'More');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('menuitem', { name: 'Save a copy' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('model copy.dmn');
  expect((await readDownload(download)).toString()).toBe(model);
});

test('removing the last recent file shows the empty state', async ({ page }) => {
  await openModel(page, DMN_11_MODEL);
  await pressButton(page, 'Back');

  await pressButton(page, 'Actions for Claims');
  await page.getByRole('menuitem', { name: 'Remove from recents' }).click();

  await expect(page.getByText('No models yet')).toBeVisible();
});
