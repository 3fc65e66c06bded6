export const deviceControls = [
    {
        label: 'Go offline',
        isPreviewOnly: true,
        run: ({ services }) => services.network.setOnline(false),
    },
    {
        label: 'Go online',
        isPreviewOnly: true,
        run: ({ services }) => services.network.setOnline(true),
    },
    {
        label: 'Disable phone calls',
        isPreviewOnly: true,
        run: ({ services }) => services.linking.setCanPlaceCalls(false),
    },
    {
        label: 'Show the last opened link',
        isPreviewOnly: true,
        run: ({ services }) => services.linking.openedUrls.at(-1) ?? 'No link was opened',
    },
];
