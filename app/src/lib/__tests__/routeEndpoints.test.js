import { buildMapsAppUrl, USER_LOCATION_ENDPOINT } from '../routeEndpoints';

const destination = { coordinates: [-75.8, 35.6] };
const chosenStart = { coordinates: [-96.4, 38.2] };

describe('buildMapsAppUrl', () => {
    it.each([
        ['ios', 'https://maps.apple.com/?daddr=35.6,-75.8'],
        ['android', 'https://www.google.com/maps/dir/?api=1&destination=35.6,-75.8'],
    ])("leaves the user's position out of the %s address", (platform, expectedUrl) => {
        const start = { ...USER_LOCATION_ENDPOINT, ...chosenStart };
        expect(buildMapsAppUrl({ start, destination }, platform)).toBe(expectedUrl);
    });

    it.each([
        ['ios', '&saddr=38.2,-96.4'],
        ['android', '&origin=38.2,-96.4'],
    ])('adds a chosen start to the %s address', (platform, expectedQuery) => {
        expect(buildMapsAppUrl({ start: chosenStart, destination }, platform)).toContain(
            expectedQuery,
        );
    });
});
