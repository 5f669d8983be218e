import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import type { DesktopApp } from './support/DesktopApp';
import { createModelText, launchWithFile, renameDecision, writeModelFile } from './support/modelFile';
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

/** Starts an HTTP server that records the URL of each request and answers it with a page. */
async function startServer(): Promise<{ server: Server; serverUrl: string; requestUrls: unknown[] }> {
  const requestUrls: unknown[] = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url);
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*', Connection: 'close' }).end('Another page');
  });
  const port = await findFreePort('127.0.0.1');
  await once(server.listen(port, '127.0.0.1').unref(), 'listening');
  return { server, serverUrl: `http://127.0.0.1:${port}/`, requestUrls };
}

test("does not reach the test's own HTTP server", async ({ app }) => {
  const { server, serverUrl, requestUrls } = await startServer();
  await app.launch();

  const outcome = await getOutcome(app, 'fetch(arguments[0])', serverUrl);

  server.close();
  expect({ outcome, requestUrls }).toEqual({ outcome: 'TypeError', requestUrls: [] });
});

test('does not leave its page for a link', async ({ app, homeDirectory }) => {
  const { server, serverUrl, requestUrls } = await startServer();
  await writeModelFile(homeDirectory);
  await launchWithFile(app);

  await app.driver.executeScript('location.assign(arguments[0])', serverUrl);
  await renameDecision(app, 'Score');

  server.close();
  expect(requestUrls).toEqual([]);
});
