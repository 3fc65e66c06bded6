import { MAP_SCREEN_OPTIONS } from '../map/mapScreenOptions';

export const buildingRoutes = [
    {
        name: 'Building',
        path: 'buildings/:buildingId',
        getComponent: () => require('./BuildingScreen').BuildingScreen,
        options: MAP_SCREEN_OPTIONS,
    },
];
