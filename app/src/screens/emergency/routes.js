export const emergencyRoutes = [
    {
        name: 'Emergency',
        path: 'emergency',
        getComponent: () => require('./EmergencyScreen').EmergencyScreen,
    },
];
