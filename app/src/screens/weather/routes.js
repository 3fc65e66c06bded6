export const weatherRoutes = [
    {
        name: 'Weather',
        path: 'weather',
        getComponent: () => require('./WeatherScreen').WeatherScreen,
    },
];
