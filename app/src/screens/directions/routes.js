import { MAP_SCREEN_OPTIONS } from '../map/mapScreenOptions';

export const directionsRoutes = [
    {
        name: 'Directions',
        path: 'directions',
        getComponent: () => require('./DirectionsScreen').DirectionsScreen,
        options: MAP_SCREEN_OPTIONS,
    },
];
