export const alertRoutes = [
    {
        name: 'Alert',
        path: 'alerts/:alertId',
        getComponent: () => require('./AlertScreen').AlertScreen,
    },
    {
        name: 'AlertSettings',
        path: 'settings/alerts',
        getComponent: () => require('./AlertSettingsScreen').AlertSettingsScreen,
    },
];
