import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { loadScenarios, openScenario, waitUntilSettled } from './support/scenarios';

async function findSeriousViolations(axeBuilder) {
    const { violations } = await axeBuilder.setLegacyMode().analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
        );
}

for (const scenario of loadScenarios()) {
    test(`${scenario.id} has no serious axe violation`, async ({ app, page }) => {
        await openScenario(scenario, { app, page });
        expect(await findSeriousViolations(new AxeBuilder({ page }))).toEqual([]);

        await page.emulateMedia({ colorScheme: 'dark' });
        await waitUntilSettled({ app, page });
        const contrastAudit = new AxeBuilder({ page }).withRules('color-contrast');
        expect(await findSeriousViolations(contrastAudit)).toEqual([]);
    });
}
