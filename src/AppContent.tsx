import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardLayer } from './components/KeyboardLayer';
import { DialogHost } from './components/overlays/DialogHost';
import { LoadingOverlay } from './components/overlays/LoadingOverlay';
import { MenuHost } from './components/overlays/MenuHost';
import { SnackbarHost } from './components/overlays/SnackbarHost';
import { TooltipHost } from './components/overlays/TooltipHost';
import { useAppStartup } from './hooks/useAppStartup';
import { useFileLifecycle } from './hooks/useFileLifecycle';
import { useServices } from './hooks/useServices';
import { useSystemAppearance } from './hooks/useSystemAppearance';
import { AppNavigator } from './navigation/AppNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { useDocumentStore } from './store/documentStore';
import { useTheme } from './theme';

/** The screens, and the overlays that lie above all of them. The overlays outlive a screen's render error. */
function StartedApp(): ReactNode {
  const { appearance } = useServices();
  const { isDark } = useTheme();
  const openCount = useDocumentStore((state) => state.openCount);
  const revealApp = (): void => appearance?.revealApp();
  useSystemAppearance();
  useFileLifecycle();
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={RecoveryScreen} resetKeys={[openCount]} onError={revealApp}>
        <AppNavigator onReady={revealApp} />
      </ErrorBoundary>
      <KeyboardLayer />
      <LoadingOverlay />
      <SnackbarHost />
      <MenuHost />
      <DialogHost />
      <TooltipHost />
    </>
  );
}

export function AppContent(): ReactNode {
  return useAppStartup() ? <StartedApp /> : null;
}
