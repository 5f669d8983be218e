import '@expo/metro-runtime';
import { App } from '@terrace/ui';
import { registerRootComponent } from 'expo';
import { createPreviewServices } from './standIns/createPreviewServices';

// A browser would otherwise go back in its history when a sideways swipe reaches the end of a table.
document.documentElement.style.overscrollBehavior = 'none';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
