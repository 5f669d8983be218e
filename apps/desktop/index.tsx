import '@expo/metro-runtime';
import { createDesktopServices } from '@terrace/services/desktop/createDesktopServices';
import { App } from '@terrace/ui';
import { registerRootComponent } from 'expo';

const services = createDesktopServices();

registerRootComponent(() => <App services={services} />);
