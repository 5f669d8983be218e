import { enterName, getShape, tapShape } from '../support/diagram';
import { openModel, saveModel } from '../support/files';
import { expect, test } from '../support/test';

/** Every location that another tool could fetch points back at the preview, where a request would be seen. */
function createModelWithLocations(origin: string): string {
  return `<?xml version="1.0"?>
<?xml-stylesheet href="${origin}/style.xsl"?>
<definitions xmlns="https://www.omg.org/spec/DMN/20191111/MODEL/" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
    xsi:schemaLocation="urn:rates ${origin}/schema.xsd" name="Fees" namespace="urn:fees">
  <import name="rates" namespace="urn:rates" locationURI="${origin}/rates.dmn" importType="urn:dmn"/>
  <decision id="fee" name="Fee">
    <description>&lt;img src="${origin}/pixel.png"&gt;</description>
    <decisionTable><output name="Fee"/><rule><outputEntry><text>10</text></outputEntry></rule></decisionTable>
  </decision>
  <knowledgeSource id="tariff" name="Tariff" locationURI="${origin}/tariff.pdf"/>
</definitions>`;
}

test('a full editing run makes no network request', async ({ page, context, touch }) => {
  const { origin } = new URL(page.url());
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  const chooseFromMoreMenu = async (name: string) => {
    await pressButton('More');
    await page.getByRole('menuitem', { name }).click();
  };
  const requestedUrls: string[] = [];
  context.on('request', (request) => /^(data|blob):/.test(request.url()) || requestedUrls.push(request.url()));
  await page.reload();
  await expect(page.getByText('No models yet')).toBeVisible();
  // On a device these files are part of the app. The PNG export reads the fonts among them again, to embed them.
  const appFileUrls = requestedUrls.splice(0);
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await openModel(page, createModelWithLocations(origin));
  await tapShape(page, touch, 'Fee');
  await pressButton('Open table');
  await expect(getShape(page, 'Fee')).toBeHidden();
  await pressButton('Back');
  await pressButton('Rename');
  await enterName(page, 'Shipping fee');
  await saveModel(page);
  await pressButton(/^Problems/);
  await pressButton('Back');
  await chooseFromMoreMenu('XML');
  await pressButton('Back');
  await chooseFromMoreMenu('Export');
  await page.getByRole('radio', { name: 'PNG image' }).click();
  await Promise.all([page.waitForEvent('download'), pressButton('Export PNG')]);
  await pressButton('Back');
  await chooseFromMoreMenu('Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await pressButton('Back');

  expect([...new Set(appFileUrls.map((url) => new URL(url).origin))]).toEqual([origin]);
  expect(requestedUrls.filter((url) => !appFileUrls.includes(url))).toEqual([]);
});
