import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FindScreen } from '../screens/find/FindScreen';
import { LogicScreen } from '../screens/logic/LogicScreen';
import { ProblemsScreen } from '../screens/problems/ProblemsScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StartScreen } from '../screens/start/StartScreen';
import { XmlScreen } from '../screens/xml/XmlScreen';
import { closeDocument, useDocumentStore } from '../store/documentStore';
import { useTheme } from '../theme';
import { EditorRoute } from './EditorRoute';
import { mirrorFocusedRoute, navigationRef } from './navigation';
import { createNavigationTheme } from './navigationTheme';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

// iOS swipes back from anywhere on the screen, which would take drags away from the canvas and the table.
const NO_BACK_GESTURE = { gestureEnabled: false };

/** A document is open for as long as the editor is on the stack. */
function closeOpenDocument(): void {
  if (useDocumentStore.getState().document !== null) {
    closeDocument();
  }
}

/** A document is already open when the navigator mounts again after a render error. */
function createInitialState(): InitialState | undefined {
  const isDocumentOpen = useDocumentStore.getState().document !== null;
  return isDocumentOpen ? { routes: [{ name: 'Start' }, { name: 'Editor' }] } : undefined;
}

export const AppNavigator = memo(function AppNavigator({ onReady }: { onReady(): void }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}
      initialState={createInitialState()}
      onReady={() => {
        mirrorFocusedRoute();
        onReady();
      }}
      onStateChange={mirrorFocusedRoute}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
        <Stack.Screen name="Start" component={StartScreen} listeners={{ focus: closeOpenDocument }} />
        <Stack.Screen name="Editor" component={EditorRoute} options={NO_BACK_GESTURE} />
        <Stack.Screen name="Logic" component={LogicScreen} options={NO_BACK_GESTURE} />
        <Stack.Screen name="Problems" component={ProblemsScreen} />
        <Stack.Screen name="Find" component={FindScreen} />
        <Stack.Screen name="Xml" component={XmlScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
