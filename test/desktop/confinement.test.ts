import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import type { DesktopApp } from './support/DesktopApp';
import { createModelText, launchWithFile, writeModelFile } from './support/modelFile';
import { expect, test } from './support/test';

/** Resolves to `allowed`, or to the code or name of the error with which the page's `expression` rejects. */
function getOutcome(app: DesktopApp, expression: string, argument: string): Promise<string> {
  const script = `${expression}.then(() => 'allowed', (error) => error.code ?? error.name).then(arguments[1])`;
  return app.driver.executeAsyncScript(script, argument);
}

test('reads and writes only the file that the user chose', async ({ app, homeDirectory }) => {
  const chosenPath = await writeModelFile(homeDirectory);
  const otherPath = await writeModelFile(homeDirectory, 'other.dmn');
  await launchWithFile(app);
  const readCall = `__TAURI_INTERNALS__.invoke('read_file', { path: arguments[0] })`;
  const writeCall = `__TAURI_INTERNALS__.invoke('replace_file', new Uint8Array(1), { headers: { path: arguments[0] } })`;

  expect(await getOutcome(app, readCall, chosenPath)).toBe('allowed');
  expect(await getOutcome(app, readCall, otherPath)).toBe('permissionDenied');
  expect(await getOutcome(app, writeCall, otherPath)).toBe('permissionDenied');
  expect(await readFile(otherPath, 'utf8')).toBe(createModelText('Risk'));
});

test("does not reach the test's own HTTP server", async ({ app }) => {
  const requestUrls: unknown[] = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url);
    response.writeHead(204, { 'Access-Control-Allow-Origin': '*', Connection: 'close' }).end();
  });
  const port = await findFreePort('127.0.0.1');
  await once(server.listen(port, '127.0.0.1').unref(), 'listening');
  await app.launch();

  const outcome = await getOutcome(app, 'fetch(arguments[0])', `http://127.0.0.1:${port}/`);

  server.close();
  expect({ outcome, requestUrls }).toEqual({ outcome: 'TypeError', requestUrls: [] });
});
