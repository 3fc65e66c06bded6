import { alertRoutes } from '../screens/alerts/routes';
import { authRoutes } from '../screens/auth/routes';
import { buildingRoutes } from '../screens/buildings/routes';
import { transitRoutes } from '../screens/buses/routes';
import { directionsRoutes } from '../screens/directions/routes';
import { directoryRoutes } from '../screens/directory/routes';
import { emergencyRoutes } from '../screens/emergency/routes';
import { eventRoutes } from '../screens/events/routes';
import { newsRoutes } from '../screens/news/routes';
import { parkingRoutes } from '../screens/parking/routes';
import { photoRoutes } from '../screens/photos/routes';
import { scheduleRoutes } from '../screens/schedule/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { weatherRoutes } from '../screens/weather/routes';

// `getComponent` defers loading a screen's modules until the screen is first opened.
export const tabRoutes = [
    {
        name: 'Home',
        path: '',
        getComponent: () => require('../screens/home/HomeScreen').HomeScreen,
    },
    {
        name: 'Map',
        path: 'map',
        getComponent: () => require('../screens/map/MapScreen').MapScreen,
    },
    {
        name: 'Buses',
        path: 'buses',
        getComponent: () => require('../screens/buses/BusesScreen').BusesScreen,
    },
    {
        name: 'Favorites',
        path: 'favorites',
        getComponent: () => require('../screens/favorites/FavoritesScreen').FavoritesScreen,
    },
    {
        name: 'Settings',
        path: 'settings',
        getComponent: () => require('../screens/settings/SettingsScreen').SettingsScreen,
    },
];

export const stackRoutes = [
    ...alertRoutes,
    ...authRoutes,
    ...buildingRoutes,
    ...transitRoutes,
    ...directionsRoutes,
    ...directoryRoutes,
    ...emergencyRoutes,
    ...eventRoutes,
    ...newsRoutes,
    ...parkingRoutes,
    ...photoRoutes,
    ...scheduleRoutes,
    ...settingsRoutes,
    ...weatherRoutes,
];
