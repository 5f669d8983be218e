import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FindScreen } from '../screens/find/FindScreen';
import { LogicScreen } from '../screens/logic/LogicScreen';
import { ProblemsScreen } from '../screens/problems/ProblemsScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StartScreen } from '../screens/start/StartScreen';
import { XmlScreen } from '../screens/xml/XmlScreen';
import { useTheme } from '../theme';
import { createNavigationTheme } from '../theme/libraryThemes';
import { navigationRef, useRouteStore } from './navigation';
import { ALL_ROUTES, type RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

// iOS swipes back from anywhere on the screen, which would take drags away from the canvas and the table.
const NO_BACK_GESTURE = { gestureEnabled: false };

function mirrorFocusedRoute(): void {
  const focusedName = navigationRef.getCurrentRoute()?.name;
  useRouteStore.setState({ routeName: ALL_ROUTES.find((name) => name === focusedName) ?? 'Start' });
}

export function AppNavigator({ onReady }: { onReady(): void }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={onReady}
      onStateChange={mirrorFocusedRoute}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={NO_BACK_GESTURE} />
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
}
