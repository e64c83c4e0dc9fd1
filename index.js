import { registerRootComponent } from 'expo';

import { App } from './src/components/App';
import { createDeviceServices } from './src/utils/device/createDeviceServices';
import { createStore } from './src/utils/store/createStore';

const services = createDeviceServices();
const store = createStore(services);

registerRootComponent(() => <App services={services} store={store} />);
