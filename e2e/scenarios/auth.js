import { buildTestAuthSession, submitCode, submitEmail } from '../support/signIn';

const expiredAuthSession = { ...buildTestAuthSession(), expiresAt: '2020-01-01T00:00:00Z' };

export const scenarios = [
    { name: 'email', path: '/sign-in', expectedText: "What's your email?" },
    {
        name: 'email-invalid-after-expiry',
        path: '/sign-in',
        authSession: expiredAuthSession,
        interact: ({ page }) => submitEmail(page, 'maya.okafor'),
        expectedText: 'Enter a full address',
    },
    { name: 'offline', path: '/sign-in', isOffline: true, expectedText: "You're offline" },
    {
        name: 'code',
        path: '/sign-in',
        interact: ({ page }) => submitEmail(page),
        expectedText: 'Check your email',
    },
    {
        name: 'code-wrong',
        path: '/sign-in',
        async interact({ page }) {
            await submitEmail(page);
            await submitCode(page, '40417395');
        },
        expectedText: 'That code is wrong',
    },
    {
        name: 'account',
        path: '/settings',
        authSession: buildTestAuthSession(),
        expectedText: 'Maya Okafor',
    },
    {
        name: 'account-expired',
        path: '/settings',
        authSession: expiredAuthSession,
        expectedText: 'Sign in again',
    },
    {
        name: 'sign-out',
        path: '/settings',
        authSession: buildTestAuthSession(),
        interact: ({ page }) => page.getByRole('button', { name: 'Sign out' }).click(),
        expectedText: 'Sign out?',
    },
];
