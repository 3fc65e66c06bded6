import { MAP_SCREEN_OPTIONS } from '../map/mapScreenOptions';

export const transitRoutes = [
    {
        name: 'BusRoute',
        path: 'bus-routes/:busRouteId',
        getComponent: () => require('./BusRouteScreen').BusRouteScreen,
        options: MAP_SCREEN_OPTIONS,
    },
    {
        name: 'BusStop',
        path: 'bus-stops/:stopId',
        getComponent: () => require('./BusStopScreen').BusStopScreen,
        options: MAP_SCREEN_OPTIONS,
    },
];
