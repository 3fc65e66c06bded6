import path from 'node:path';

import { test } from './support/fixtures';
import { loadScenarios, openScenario, waitUntilSettled } from './support/scenarios';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 568 },
];

for (const scenario of loadScenarios()) {
    for (const viewport of VIEWPORTS) {
        test(`${scenario.id} @${viewport.width}`, async ({ app, page }) => {
            await page.setViewportSize(viewport);
            await openScenario(scenario, { app, page });
            for (const colorScheme of ['light', 'dark']) {
                await page.emulateMedia({ colorScheme });
                await waitUntilSettled({ app, page });
                const fileName = `${scenario.id}-${viewport.width}-${colorScheme}.png`;
                await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
            }
        });
    }
}
