import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { createStore } from '../store/createStore';
import { commitPendingInput } from '../store/documentStore';
import { ALL_ROUTES, type RouteName, type RouteParameters } from './routes';

export const navigationRef = createNavigationContainerRef<RouteParameters>();

/** Mirrors the focused route, for commands and whatever else lives outside the navigator. */
export const useRouteStore = createStore<{ readonly routeName: RouteName }>({ routeName: 'Start' });

/** Also called right after navigating: the navigator reports a change only once the new screen has rendered. */
export function mirrorFocusedRoute(): void {
  const focusedName = navigationRef.getCurrentRoute()?.name;
  const routeName = ALL_ROUTES.find((name) => name === focusedName) ?? 'Start';
  useRouteStore.setState((state) => (state.routeName === routeName ? state : { routeName }));
}

/** Shows the route, going back to it if it is already on the stack. */
export function navigateTo<Name extends RouteName>(name: Name, parameters?: RouteParameters[Name]): void {
  commitPendingInput();
  // Navigating to the focused route would render its screen again.
  if (parameters !== undefined || navigationRef.getCurrentRoute()?.name !== name) {
    navigationRef.dispatch(CommonActions.navigate(name, parameters, { pop: true }));
    mirrorFocusedRoute();
  }
}

export function navigateBack(): void {
  commitPendingInput();
  if (navigationRef.canGoBack()) {
    navigationRef.goBack();
    mirrorFocusedRoute();
  }
}
