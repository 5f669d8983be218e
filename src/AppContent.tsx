import { StatusBar } from 'expo-status-bar';
import { useCallback, type ReactNode } from 'react';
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
import { usePanelLayout } from './screens/editor/panels/usePanelLayout';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { useDocumentStore } from './store/documentStore';
import { useTheme } from './theme';

/** A component of its own, so that resizing the window does not render the overlays again. */
function PanelLayout(): null {
  usePanelLayout();
  return null;
}

/** The screens. After a render error, opening a document shows them again. */
function Screens(): ReactNode {
  const { appearance } = useServices();
  const openCount = useDocumentStore((state) => state.openCount);
  const revealApp = useCallback(() => appearance?.revealApp(), [appearance]);
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} resetKeys={[openCount]} onError={revealApp}>
      <AppNavigator onReady={revealApp} />
    </ErrorBoundary>
  );
}

/** The screens, and the overlays that lie above all of them. The overlays outlive a screen's render error. */
function StartedApp(): ReactNode {
  const { isDark } = useTheme();
  useSystemAppearance();
  useFileLifecycle();
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PanelLayout />
      <Screens />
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
