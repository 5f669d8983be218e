import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';
import { createFakeDesktopServices, editModel, renderDesktopApp } from '../../test/support/renderDesktopApp';

async function answerDialog(label: string): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name: label });
  await act(async () => fireEvent.press(buttons[buttons.length - 1]));
}

describe('the title', () => {
  it('is the app name without a model', async () => {
    const services = createFakeDesktopServices();

    await renderApp(services);

    expect(services.shell.title).toBe('Terrace');
  });

  it('names the open file', async () => {
    const { shell } = await renderDesktopApp();

    expect(shell.title).toBe('model.dmn – Terrace');
  });

  it('marks unsaved changes', async () => {
    const { shell } = await renderDesktopApp();

    await editModel();

    expect(shell.title).toBe('• model.dmn – Terrace');
  });
});

describe('a close request', () => {
  it('quits at once without unsaved changes', async () => {
    const { shell } = await renderDesktopApp();

    await act(async () => shell.requestClose());

    expect(shell.hasQuit).toBe(true);
  });

  it.each([
    ['Cancel', { hasQuit: false, title: '• model.dmn – Terrace' }],
    ["Don't save", { hasQuit: true, title: '• model.dmn – Terrace' }],
    ['Save', { hasQuit: true, title: 'model.dmn – Terrace' }],
  ])('asks about unsaved changes and follows %s', async (answer, expected) => {
    const { shell } = await renderDesktopApp();
    await editModel();
    await act(async () => shell.requestClose());

    await answerDialog(answer);

    await waitFor(() => expect(shell).toMatchObject(expected));
  });
});
