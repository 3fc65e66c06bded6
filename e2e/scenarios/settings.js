export const scenarios = [
    { name: 'content', path: '/settings', expectedText: 'Default campus' },
    {
        name: 'appearance',
        path: '/settings',
        interact: ({ page }) => page.getByRole('button', { name: 'Appearance' }).click(),
    },
    {
        name: 'clear-cache',
        path: '/settings',
        interact: ({ page }) => page.getByRole('button', { name: 'Clear cache' }).click(),
        expectedText: 'Clear cache?',
    },
    { name: 'about', path: '/about', expectedText: 'OpenStreetMap' },
];
