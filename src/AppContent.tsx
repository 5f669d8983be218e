import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardLayer } from './components/KeyboardLayer';
import { DialogHost } from './components/overlays/DialogHost';
import { MenuHost } from './components/overlays/MenuHost';
import { SnackbarHost } from './components/overlays/SnackbarHost';
import { TooltipHost } from './components/overlays/TooltipHost';
import { useAppStartup } from './hooks/useAppStartup';
import { useServices } from './hooks/useServices';
import { AppNavigator } from './navigation/AppNavigator';
import { useTheme } from './theme';

/** The screens, and the overlays that lie above all of them. */
export function AppContent(): ReactNode {
  const { appearance } = useServices();
  const { isDark } = useTheme();
  const isReady = useAppStartup();
  if (!isReady) {
    return null;
  }
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AppNavigator onReady={() => appearance?.revealApp()} />
      <KeyboardLayer />
      <SnackbarHost />
      <MenuHost />
      <DialogHost />
      <TooltipHost />
    </>
  );
}
