import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createDecisionXml,
  createModelXml,
  CYCLE_MODEL_XML,
  THREE_TABLES_MODEL_XML,
} from '../../../test/fixtures/reviewModels';
import { pressControl } from '../../../test/support/pressControl';
import { renderAppWithModel } from '../../../test/support/renderApp';
import { renderReviewScreen } from '../../../test/support/reviewScreens';
import { runCommand } from '../../commands/command';
import { printCommand } from '../../commands/reviewCommands';
import { navigateBack } from '../../navigation/navigation';
import { useSettingsStore } from '../../store/settingsStore';

const CANCELED_MESSAGE = 'Canceled. Nothing was exported or printed.';

it('says what the PDF will contain', async () => {
  await renderReviewScreen('Export', THREE_TABLES_MODEL_XML);

  expect(await screen.findByText('A4 landscape 1 diagram · 3 decision tables')).toBeOnTheScreen();
});

it('counts the literal expressions of the PDF', async () => {
  await renderReviewScreen('Export', CYCLE_MODEL_XML);

  expect(await screen.findByText(/ · 2 literal expressions$/)).toBeOnTheScreen();
});

it('names the logic that the PDF leaves out', async () => {
  await renderReviewScreen('Export', THREE_TABLES_MODEL_XML);

  expect(await screen.findByRole('heading', { name: 'Logic that is not printed' })).toBeOnTheScreen();
  expect(screen.getByText('Context')).toBeOnTheScreen();
});

it('exports a landscape PDF that is named after the model', async () => {
  const services = await renderReviewScreen('Export', THREE_TABLES_MODEL_XML);

  await pressControl('Export PDF');

  await waitFor(() => expect(services.export.pdfExports).toHaveLength(1));
  expect(services.export.pdfExports[0]).toMatchObject({
    fileName: 'Loans.pdf',
    pageWidthPt: 842,
    pageHeightPt: 595,
    html: expect.stringContaining('Hit policy: Unique · 2 rules'),
  });
});

it('prints in ink for white paper while the app is dark', async () => {
  const services = await renderReviewScreen('Export', THREE_TABLES_MODEL_XML);
  await act(async () => useSettingsStore.setState({ themePreference: 'dark' }));
  await pressControl('Print', 'radio');

  await pressControl('Print');

  await waitFor(() => expect(services.export.printJobs[0]?.html).toContain('fill="#2B1D16">Risk category</text>'));
});

it('starts printing at once from the Print command', async () => {
  const services = await renderAppWithModel(THREE_TABLES_MODEL_XML);

  await act(() => runCommand(printCommand, services));

  await waitFor(() => expect(services.export.printJobs).toHaveLength(1));
});

it.each([
  ['../../etc/passwd', 'etc passwd.png'],
  ['Loans: EU/UK?', 'Loans EU UK.png'],
  ['', 'model.png'],
])('exports the PNG of the model "%s" as "%s"', async (modelName, expectedFileName) => {
  const services = await renderReviewScreen('Export', createModelXml(createDecisionXml('A', 'Risk'), modelName));
  await pressControl('PNG image', 'radio');

  await pressControl('Export PNG');

  await waitFor(() => expect(services.export.pngExports[0]?.fileName).toBe(expectedFileName));
});

it('explains why an empty diagram has no PNG', async () => {
  await renderReviewScreen('Export', createModelXml(''));

  await pressControl('PNG image', 'radio');

  expect(screen.getByRole('button', { name: 'Export PNG' })).toBeDisabled();
  expect(screen.getByText(/^This diagram is empty\./)).toBeOnTheScreen();
});

it('shows the cause of a failure, and exports on the next attempt', async () => {
  const services = await renderReviewScreen('Export', THREE_TABLES_MODEL_XML);
  services.export.outcome = new Error('Disk full');
  await pressControl('Export PDF');
  expect(await screen.findByText(/The PDF could not be made\..*Disk full/)).toBeOnTheScreen();
  services.export.outcome = 'completed';

  await pressControl('Export PDF');

  await waitFor(() => expect(services.export.pdfExports).toHaveLength(2));
  expect(screen.queryByText(/Disk full/)).toBeNull();
});

it("says when the system's dialog was dismissed", async () => {
  const services = await renderReviewScreen('Export', THREE_TABLES_MODEL_XML);
  services.export.outcome = 'canceled';

  await pressControl('Export PDF');

  expect(await screen.findByText(CANCELED_MESSAGE)).toBeOnTheScreen();
});

// The presses below are synchronous, so they come before the job's first time slice.

it('hands nothing to the system after Cancel', async () => {
  const services = await renderReviewScreen('Export', THREE_TABLES_MODEL_XML);
  fireEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.getByText(CANCELED_MESSAGE)).toBeOnTheScreen();
  expect(services.export.pdfExports).toEqual([]);
});

it('hands nothing to the system after the screen is left', async () => {
  const services = await renderReviewScreen('Export', THREE_TABLES_MODEL_XML);
  fireEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));

  act(navigateBack);

  await act(() => jest.runOnlyPendingTimersAsync());
  expect(services.export.pdfExports).toEqual([]);
});
