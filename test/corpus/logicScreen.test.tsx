import { act, screen } from '@testing-library/react-native';
import { getLogic, listDecisionTables, listElements, type Expression } from '@terrace/dmn';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { navigateTo, navigationRef } from '../../src/navigation/navigation';
import type { RouteParameters } from '../../src/navigation/routes';
import { LogicScreen } from '../../src/screens/logic/LogicScreen';
import { openDocument } from '../../src/store/documentStore';
import { setWindowSize } from '../support/editorState';
import { renderComponent } from '../support/renderApp';
import { listCorpusModels } from './corpusFiles';

const Stack = createNativeStackNavigator<RouteParameters>();

function queryView(kind: Expression['kind']): unknown {
  if (kind === 'decisionTable') return screen.queryByTestId('rule-scroll-view');
  return kind === 'literal' ? screen.queryByLabelText('Expression') : screen.queryByText('Shown read-only.');
}

const models = listCorpusModels()
  .map(({ name, document }) => {
    const expressions = listElements(document).flatMap(({ key: elementKey }) => {
      const expression = getLogic(document, elementKey)?.expression;
      return expression ? [{ kind: expression.kind, parameters: { elementKey } }] : [];
    });
    const nestedTables = listDecisionTables(document)
      .filter(({ key, elementKey }) => getLogic(document, elementKey)?.expression?.key !== key)
      .map(({ key, kind, elementKey }) => ({
        kind,
        parameters: { elementKey, target: { tableKey: key, kind: 'output', columnIndex: 0 } as const },
      }));
    return { name, document, views: [...expressions, ...nestedTables] };
  })
  .filter(({ views }) => views.length > 0);

it.each(models)('shows every expression of $name in its editor or view', async ({ document, views }) => {
  setWindowSize(390, 844);
  openDocument({ document, file: null });
  renderComponent(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Logic" component={LogicScreen} initialParams={views[0]?.parameters} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  for (const { kind, parameters } of views) {
    await act(async () => navigateTo('Logic', { target: undefined, ...parameters }));
    expect(queryView(kind)).not.toBeNull();
  }
});
