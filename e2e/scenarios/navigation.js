export const scenarios = [
    { name: 'unknown-link', path: '/no-such-screen', expectedText: 'Latest news' },
];
