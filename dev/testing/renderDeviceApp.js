import { createDeviceServices } from '../../app/src/services/createDeviceServices';
import { TEST_API_URL } from '../fakes/createFakeServices';
import { renderApp } from './renderApp';

/** Launches the whole app on the production adapters, over the mocks in nativeMocks/. */
export function renderDeviceApp(options) {
    return renderApp({ services: createDeviceServices({ apiUrl: TEST_API_URL }), ...options });
}
