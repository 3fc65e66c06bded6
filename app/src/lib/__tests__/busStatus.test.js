import { getLiveStatus } from '../busStatus';

const currentTime = Date.parse('2027-03-01T14:00:00Z');
const vehicle = { updatedAt: '2027-03-01T13:58:00Z', isFeedDelayed: false };
const staleVehicle = { ...vehicle, updatedAt: '2027-03-01T13:57:59Z' };

test.each([
    ['a position is 2 minutes old', { vehicles: [vehicle] }, 'Live · 1 bus'],
    ['one position is older', { vehicles: [vehicle, staleVehicle] }, 'Live data delayed'],
    [
        'the feed is failing',
        { vehicles: [{ ...vehicle, isFeedDelayed: true }] },
        'Live data delayed',
    ],
    ['a poll fails after an empty one', { vehicles: [], hasPollFailed: true }, 'Live data delayed'],
    ['the first poll fails', { hasPollFailed: true }, 'Live data delayed'],
    ['the first poll is pending', {}, 'Checking for buses…'],
    ['there are no vehicles', { vehicles: [] }, 'No buses running now'],
    ['no bus is due at a stop', { vehicles: [vehicle], arrivals: [] }, 'No buses heading here now'],
    ['a bus is due from another route', { vehicles: [], arrivals: [{ isDelayed: false }] }, 'Live'],
    ['the campus has no realtime feed', { isTracked: false }, 'No live tracking'],
])('getLiveStatus labels the case where %s', (_, state, expectedLabel) => {
    const status = getLiveStatus({ isTracked: true, hasPollFailed: false, currentTime, ...state });

    expect(status.label).toBe(expectedLabel);
});
