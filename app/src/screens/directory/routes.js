export const directoryRoutes = [
    {
        name: 'Directory',
        path: 'directory',
        getComponent: () => require('./DirectoryScreen').DirectoryScreen,
    },
    {
        name: 'Person',
        path: 'people/:personId',
        getComponent: () => require('./PersonScreen').PersonScreen,
    },
];
