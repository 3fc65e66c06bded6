export const eventRoutes = [
    { name: 'Events', path: 'events', getComponent: () => require('./EventsScreen').EventsScreen },
    {
        name: 'Event',
        path: 'events/:eventId',
        getComponent: () => require('./EventScreen').EventScreen,
    },
];
