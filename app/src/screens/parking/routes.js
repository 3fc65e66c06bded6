import { MAP_SCREEN_OPTIONS } from '../map/mapScreenOptions';

export const parkingRoutes = [
    {
        name: 'Parking',
        path: 'parking',
        getComponent: () => require('./ParkingScreen').ParkingScreen,
    },
    {
        name: 'ParkingLot',
        path: 'parking/:parkingLotId',
        getComponent: () => require('./ParkingLotScreen').ParkingLotScreen,
        options: MAP_SCREEN_OPTIONS,
    },
];
