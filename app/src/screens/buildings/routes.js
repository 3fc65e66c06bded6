export const buildingRoutes = [
    {
        name: 'Building',
        path: 'buildings/:buildingId',
        getComponent: () => require('./BuildingScreen').BuildingScreen,
    },
];
