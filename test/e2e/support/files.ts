import { expect, type Download, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

async function waitForEditor(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
}

/** From the Start screen. */
export async function createNewModel(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New model', exact: true }).click();
  await waitForEditor(page);
}

/** From the Start screen. */
export async function openExampleModel(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Try an example' }).click();
  await waitForEditor(page);
}

/** Answers the open dialog that `showDialog` brings up. */
export async function pickFile(
  page: Page,
  showDialog: () => Promise<unknown>,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), showDialog()]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** From the Start screen. */
export async function openModel(page: Page, content: string | Buffer, name = 'model.dmn'): Promise<void> {
  await pickFile(page, () => page.getByRole('button', { name: 'Open', exact: true }).click(), name, content);
  await waitForEditor(page);
}

export async function readDownload(download: Download): Promise<Buffer> {
  return readFile(await download.path());
}

/** Returns the bytes of the file that the preview wrote last. */
export async function readSavedBytes(page: Page): Promise<Buffer> {
  const bytes = await page.evaluate(async () => {
    const waitForResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('terrace-files'));
    const files = await waitForResult(database.transaction('files').objectStore('files').getAll());
    files.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
    return Array.from<number>(files[0].bytes);
  });
  return Buffer.from(bytes);
}

/** Presses Save, waits until the model is saved, and returns the text of its file. */
export async function saveModel(page: Page): Promise<string> {
  const confirmation = page.getByText(/^Saved “/);
  await expect(confirmation).toBeHidden();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(confirmation).toBeVisible();
  return (await readSavedBytes(page)).toString();
}
