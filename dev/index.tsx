import '@expo/metro-runtime';
import { App } from '@terrace/ui';
import { registerRootComponent } from 'expo';
import { createPreviewServices } from './standIns/createPreviewServices';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
