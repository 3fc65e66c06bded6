import { buildAlert } from '../../dev/testing/alertBuilders';
import { buildQueryStateScenarios } from '../support/scenarios';

export const scenarios = [
    { name: 'checklist-fresh-offline', path: '/emergency', settings: null, isOffline: true },
    {
        name: 'checklist-ticked',
        path: '/emergency',
        async interact({ page }) {
            await page.getByRole('button', { name: /^Fire/ }).click();
            await page.getByRole('checkbox').nth(0).click();
            await page.getByRole('checkbox').nth(1).click();
        },
    },
    { name: 'contacts', path: '/emergency?tab=contacts', expectedText: 'Safe Walk' },
    {
        name: 'contacts-cannot-call',
        path: '/emergency?tab=contacts',
        configureServices: ({ linking }) => linking.setCanPlaceCalls(false),
        interact: ({ page }) => page.getByRole('button', { name: 'Call Safe Walk' }).click(),
        expectedText: 'Copy number',
    },
    {
        name: 'alerts',
        path: '/emergency?tab=alerts',
        api: { '/alerts': alerts => [buildAlert(), ...alerts] },
        expectedText: 'History',
    },
    { name: 'alerts-empty', path: '/emergency?tab=alerts', api: { '/alerts': [] } },
    ...buildQueryStateScenarios({
        name: 'alerts',
        path: '/emergency?tab=alerts',
        apiPaths: ['/alerts'],
    }),
];
