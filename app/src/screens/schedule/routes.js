export const scheduleRoutes = [
    {
        name: 'Schedule',
        path: 'schedule',
        getComponent: () => require('./ScheduleScreen').ScheduleScreen,
    },
];
