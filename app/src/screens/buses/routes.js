export const busRoutes = [
    {
        name: 'BusRoute',
        path: 'bus-routes/:busRouteId',
        getComponent: () => require('./BusRouteScreen').BusRouteScreen,
    },
    {
        name: 'BusStop',
        path: 'bus-stops/:stopId',
        getComponent: () => require('./BusStopScreen').BusStopScreen,
    },
];
