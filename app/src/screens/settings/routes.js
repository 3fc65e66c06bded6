export const settingsRoutes = [
    { name: 'About', path: 'about', getComponent: () => require('./AboutScreen').AboutScreen },
];
