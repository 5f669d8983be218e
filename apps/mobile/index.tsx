import { createMobileServices } from '@terrace/services/mobile/createMobileServices';
import { App } from '@terrace/ui';
import { registerRootComponent } from 'expo';

const services = createMobileServices();

registerRootComponent(() => <App services={services} />);
