import { parseDocumentText } from '@terrace/dmn';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { READ_ONLY_MODEL_XML } from '../../test/fixtures/editorModels';
import { openDocument, setPendingInput } from '../store/documentStore';
import { useOverlayStore } from '../store/overlayStore';
import { runCommand, type Command } from './command';

function createCommand(overrides: Partial<Command>): Command {
  return {
    id: 'test',
    labelKey: 'common.undo',
    icon: 'undo',
    group: 'edit',
    routes: [],
    executeCommand: jest.fn(),
    ...overrides,
  };
}

it('does not run a mutation on a read-only document', async () => {
  const document = parseDocumentText(READ_ONLY_MODEL_XML);
  openDocument({ document, file: null });
  const command = createCommand({ isMutation: true });

  await runCommand(command, createFakeServices());

  expect(command.executeCommand).not.toHaveBeenCalled();
});

it('commits pending input before it runs the command', async () => {
  const calls: string[] = [];
  setPendingInput({ commitInput: () => calls.push('commit') });

  await runCommand(createCommand({ executeCommand: () => void calls.push('execute') }), createFakeServices());

  expect(calls).toEqual(['commit', 'execute']);
});

it('reports the cause of a failure in a dialog', () => {
  const executeCommand = () => {
    throw new Error('disk is offline');
  };

  void runCommand(createCommand({ executeCommand }), createFakeServices());

  expect(useOverlayStore.getState().dialogs[0].message).toContain('disk is offline');
});
