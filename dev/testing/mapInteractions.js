import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime } from './interactions';
import { offsetCoordinates } from './mapBuilders';

/** Returns fake services with a metric region and the given location permission. */
export function createMapServices(permissionStatus = 'granted') {
    const services = createFakeServices();
    services.locale.setRegionCode('DE');
    services.location.setPermissionStatus(permissionStatus);
    return services;
}

export const getMap = () => screen.getByTestId('campus-map', { includeHiddenElements: true });

export function getMapFeatures(sourceId) {
    return getMap().props.sources.find(source => source.id === sourceId).data.features;
}

export function pressMap(offsetM) {
    fireEvent.press(getMap(), offsetCoordinates(...offsetM));
}

/** Reports the position twice, because guidance waits for a second fix to confirm a jump. */
export function moveUser({ location }, offsetM, accuracyM) {
    act(() => location.moveTo(offsetCoordinates(...offsetM), accuracyM));
    act(() => location.moveTo(offsetCoordinates(...offsetM), accuracyM));
}

/** Advances fake timers a second at a time, so that effects run between location fixes. */
export async function advanceSeconds(seconds) {
    for (let index = 0; index < seconds; index++) {
        await advanceTime(1000);
    }
}
