export const parkingRoutes = [
    {
        name: 'Parking',
        path: 'parking',
        getComponent: () => require('./ParkingScreen').ParkingScreen,
    },
];
