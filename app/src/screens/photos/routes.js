export const photoRoutes = [
    { name: 'Photos', path: 'photos', getComponent: () => require('./PhotosScreen').PhotosScreen },
    {
        name: 'Album',
        path: 'photos/:albumId',
        getComponent: () => require('./AlbumScreen').AlbumScreen,
    },
    {
        name: 'PhotoViewer',
        path: 'photos/:albumId/:photoId',
        getComponent: () => require('./PhotoViewerScreen').PhotoViewerScreen,
        // The back swipe would conflict with swiping between photos.
        options: { animation: 'fade', gestureEnabled: false },
    },
];
