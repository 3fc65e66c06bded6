import { expect } from '@playwright/test';

import { buildAdvisory, buildAlert } from '../../dev/testing/alertBuilders';
import { buildTimestamp } from '../../dev/testing/timestamps';
import { buildQueryStateScenarios } from '../support/scenarios';

const EMERGENCY = buildAlert({ expiresAt: buildTimestamp(7_200_000) });

export const scenarios = [
    {
        name: 'banner-emergency',
        api: { '/alerts': [EMERGENCY, buildAdvisory(), buildAdvisory({ id: 'detour' })] },
        expectedText: '+2 more',
    },
    {
        name: 'banner-advisory-permission-denied',
        api: { '/alerts': [buildAdvisory()] },
        configureServices: ({ push }) => push.setPermissionStatus('denied'),
        expectedText: 'Open Settings',
    },
    {
        name: 'detail-emergency',
        path: '/alerts/gas-leak',
        api: { '/alerts/gas-leak': EMERGENCY },
        expectedText: 'Emergency checklist',
    },
    { name: 'detail-advisory', path: '/alerts/harbor-high-tide', expectedText: 'Issued' },
    { name: 'detail-info', path: '/alerts/wifi-maintenance', expectedText: 'Issued' },
    { name: 'detail-all-clear', path: '/alerts/engineering-fire', expectedText: 'All clear' },
    { name: 'detail-not-found', path: '/alerts/unknown', expectedText: 'See all alerts' },
    ...buildQueryStateScenarios({
        name: 'detail',
        path: '/alerts/harbor-high-tide',
        apiPaths: ['/alerts', '/alerts/*'],
    }),
    { name: 'settings', path: '/settings/alerts', expectedText: 'Advisories' },
    { name: 'settings-offline', path: '/settings/alerts', isOffline: true },
    {
        name: 'settings-unsent',
        path: '/settings/alerts',
        async interact({ app, page }) {
            const readRegistration = ({ storage }) => storage.getItem('store:deviceRegistration');
            await expect
                .poll(() => app.evaluateServices(readRegistration))
                .toEqual(expect.stringContaining('transit'));
            await app.setOnline(false);
            await page.getByRole('switch', { name: 'Transit' }).click();
        },
        expectedText: 'Saved on this phone',
    },
];
