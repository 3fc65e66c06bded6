export const scenarios = [
    { name: 'campus', settings: null, expectedText: 'North Campus' },
    { name: 'offline', settings: null, isOffline: true, expectedText: "You're offline" },
    {
        name: 'alerts',
        settings: null,
        interact: ({ page }) => page.getByRole('button', { name: 'Continue' }).click(),
    },
];
