import { toCoordinates } from './geometry';

// An endpoint is one end of a walking route: `{ name, campusId, coordinates }`, with `buildingId`
// or `parkingLotId` when it is one of those.

/** Gets its `coordinates` from the device when a route is requested. */
export const USER_LOCATION_ENDPOINT = { name: 'My location', isUserLocation: true };

function toEndpoint(item) {
    return { name: item.name, campusId: item.campusId, coordinates: toCoordinates(item) };
}

export function toBuildingEndpoint(building) {
    return { ...toEndpoint(building), buildingId: building.id };
}

export function toParkingLotEndpoint(parkingLot) {
    return { ...toEndpoint(parkingLot), parkingLotId: parkingLot.id };
}

/** Returns an address that opens directions in the device's maps app. */
export function buildMapsAppUrl({ start, destination }, platform) {
    const formatPoint = ({ coordinates: [lng, lat] }) => `${lat},${lng}`;
    const [baseUrl, startParam] =
        platform === 'ios'
            ? ['https://maps.apple.com/?daddr=', 'saddr']
            : ['https://www.google.com/maps/dir/?api=1&destination=', 'origin'];
    const startQuery = start.isUserLocation ? '' : `&${startParam}=${formatPoint(start)}`;
    return `${baseUrl}${formatPoint(destination)}${startQuery}`;
}
