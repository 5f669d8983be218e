import { addParameter, findElement } from '@terrace/dmn';
import { i18n } from '../../i18n';
import { getOpenLogic, showLogicSheet, useLogicStore } from '../../screens/logic/logicStore';
import { useDocumentStore } from '../../store/documentStore';
import { applyEdit } from '../../store/history';
import type { Command } from '../command';
import { defineLogicCommand } from './defineTableCommand';

/** False while a nested table is shown, which is read-only as a whole. */
function canEditParameters(): boolean {
  const { document } = useDocumentStore.getState();
  const { elementKey, nestedTable } = useLogicStore.getState();
  const element = document && elementKey !== null ? findElement(document, elementKey) : undefined;
  return element?.kind === 'bkm' && nestedTable === null;
}

/** Returns a name such as "parameter3" for the third parameter, with a higher number if that name is taken. */
function createParameterName(): string {
  const names = getOpenLogic()?.parameters.map(({ name }) => name) ?? [];
  for (let parameterNumber = names.length + 1; ; parameterNumber++) {
    const name = i18n.t('logic.parameters.defaultName', { parameterNumber });
    if (!names.includes(name)) {
      return name;
    }
  }
}

export const addParameterCommand = defineLogicCommand({
  id: 'logic.addParameter',
  labelKey: 'logic.parameters.add',
  icon: 'plus',
  shortcut: 'Mod+Alt+P',
  isMutation: true,
  isEnabled: canEditParameters,
  executeCommand() {
    const { elementKey } = useLogicStore.getState();
    if (elementKey !== null) {
      const name = createParameterName();
      applyEdit('logic.parameters.add', (document) => addParameter(document, { elementKey, name }));
      showLogicSheet({ name: 'parameters', addedKey: getOpenLogic()?.parameters.at(-1)?.key });
    }
  },
});

export const editParametersCommand = defineLogicCommand({
  id: 'logic.editParameters',
  labelKey: 'logic.parameters.edit',
  shortLabelKey: 'logic.parameters.editShort',
  icon: 'pencil-outline',
  shortcut: 'Mod+Alt+Shift+P',
  isMutation: true,
  isEnabled: canEditParameters,
  executeCommand: () => showLogicSheet({ name: 'parameters' }),
});

export const PARAMETER_COMMANDS: readonly Command[] = [addParameterCommand, editParametersCommand];
