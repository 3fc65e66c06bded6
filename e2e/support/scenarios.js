import { expect } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

const SCENARIO_DIRECTORY = path.join(__dirname, '../scenarios');
const ANIMATION_DURATION_MS = 400;

/** Returns the `scenarios` of each file in e2e/scenarios, each with the id `<file>/<name>`. */
export function loadScenarios() {
    return fs.readdirSync(SCENARIO_DIRECTORY).flatMap(fileName =>
        require(path.join(SCENARIO_DIRECTORY, fileName)).scenarios.map(scenario => ({
            ...scenario,
            id: `${path.basename(fileName, '.js')}/${scenario.name}`,
        })),
    );
}

export async function waitUntilSettled({ app, page }) {
    await app.waitForRequests();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Brings the app into the state that `scenario` describes. */
export async function openScenario(scenario, { app, page }) {
    const { id, name, api = {}, prepare, interact, expectedText, ...launchOptions } = scenario;
    const preparedOptions = await prepare?.({ app, page });
    for (const [pathPattern, reply] of Object.entries(api)) {
        await app.stubApi(pathPattern, reply);
    }
    await app.launch({ ...launchOptions, ...preparedOptions });
    await waitUntilSettled({ app, page });
    await interact?.({ app, page });
    if (expectedText) {
        await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    }
    await waitUntilSettled({ app, page });
    await expect(page.getByText('This screen stopped working')).toBeHidden();
}

/** Returns the loading, error and offline scenarios of a screen that reads `apiPaths`. */
export function buildQueryStateScenarios({ name, apiPaths, ...scenario }) {
    const stubPaths = reply => ({
        ...scenario.api,
        ...Object.fromEntries(apiPaths.map(apiPath => [apiPath, reply])),
    });
    return [
        { ...scenario, name: `${name}-loading`, api: stubPaths('loading') },
        { ...scenario, name: `${name}-error`, api: stubPaths('error') },
        { ...scenario, name: `${name}-offline`, isOffline: true },
        {
            ...scenario,
            name: `${name}-offline-cached`,
            async interact(fixtures) {
                await scenario.interact?.(fixtures);
                await fixtures.app.setOnline(false);
            },
        },
    ];
}
