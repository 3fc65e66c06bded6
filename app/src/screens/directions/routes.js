export const directionsRoutes = [
    {
        name: 'Directions',
        path: 'directions',
        getComponent: () => require('./DirectionsScreen').DirectionsScreen,
    },
];
