import { stackRoutes, tabRoutes } from './routes';

function getPathsByRouteName(routes) {
    const linkedRoutes = routes.filter(({ path }) => path !== undefined);
    return Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path]));
}

export const linking = {
    prefixes: ['campusguide://'],
    config: {
        // Puts the tabs below a linked screen, so that Back has a destination after a cold start.
        initialRouteName: 'Tabs',
        screens: {
            Tabs: { screens: getPathsByRouteName(tabRoutes) },
            ...getPathsByRouteName(stackRoutes),
        },
    },
};
