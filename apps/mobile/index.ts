import { createDeviceServices } from './src/services/device-services';
import { getConfiguredApiUrl } from './src/services/system';
import { startApp } from './src/shell/start-app';

startApp(createDeviceServices(getConfiguredApiUrl()));
