import { randomUUID } from 'node:crypto';

import bundledContent from '../app/assets/emergency.json';
import { DEV_API_KEY_HEADERS } from '../dev/fakes/devApiKey';
import { expect, test as baseTest } from './support/fixtures';

const EMERGENCY = { severity: 'emergency', category: 'safety', body: 'Keep away.' };
const ADVISORY = { severity: 'advisory', category: 'weather', body: 'Take care.' };

const test = baseTest.extend({
    /** The real publishing API. Its alerts are cancelled after the test. */
    backOffice: async ({ app }, provideFixture) => {
        const alertIds = [];
        const requestAdminApi = (method, path, data) =>
            app.requestApi(`${method} /admin/alerts/${path}`, {
                data,
                headers: DEV_API_KEY_HEADERS,
            });
        const cancelAlert = (id, message) => requestAdminApi('POST', `${id}/cancel`, { message });

        /** Resolves to the alert's id once the worker has handed it to the gateway. */
        async function publishAlert(alert) {
            const id = randomUUID();
            await requestAdminApi('PUT', id, alert);
            alertIds.push(id);
            await expect
                .poll(() => requestAdminApi('GET', `${id}/delivery`))
                .toMatchObject({ pendingCount: 0 });
            return id;
        }

        await provideFixture({ publishAlert, cancelAlert });
        await Promise.all(alertIds.map(id => cancelAlert(id)));
    },
});

async function launchRegisteredApp({ app, page }) {
    const registration = page.waitForResponse(
        response => response.ok() && response.request().postData()?.includes('"weather"'),
    );
    await app.launch();
    await registration;
}

function listReceivedAlertIds(app) {
    return app.evaluateServices(({ push }) => push.receivedMessages.map(data => data.alertId));
}

test('acceptance 1: a fresh install shows the checklist and calls a contact offline', async ({
    app,
    page,
}) => {
    const [item] = bundledContent.checklistItems;
    const contact = bundledContent.emergencyContacts.at(-1);
    await app.launch({ settings: null, isOffline: true });

    await page
        .getByRole('button', { name: /^Emergency/ })
        .first()
        .click();
    await page.getByRole('button', { name: new RegExp(`^${item.scenario}`) }).click();
    await expect(page.getByRole('checkbox', { name: item.text })).toBeVisible();
    await page.getByRole('radio', { name: 'Contacts' }).click();
    await page.getByRole('button', { name: `Call ${contact.label}` }).click();

    await expect
        .poll(() => app.evaluateServices(({ linking }) => linking.openedUrls))
        .toEqual([`tel:${contact.phone.replace(/[^\d+]/g, '')}`]);
});

test("acceptance 9: another campus's emergency is received, and its advisory is not", async ({
    app,
    page,
    backOffice,
}) => {
    await launchRegisteredApp({ app, page });

    await backOffice.publishAlert({ ...ADVISORY, campusId: 'harbor', title: 'Fog on the dock' });
    const ownAdvisoryId = await backOffice.publishAlert({
        ...ADVISORY,
        campusId: 'north',
        title: 'Ice on the quad',
    });
    const emergencyId = await backOffice.publishAlert({
        ...EMERGENCY,
        campusId: 'harbor',
        title: 'Fuel spill',
    });

    // Messages arrive in order, so the first advisory would have preceded these two.
    await expect.poll(() => listReceivedAlertIds(app)).toEqual([ownAdvisoryId, emergencyId]);
    await expect(page.getByTestId('alert-banner')).toContainText(/Fuel spill.*Harbor Campus/);
});

test('acceptance 12: an expiring alert leaves the banner and moves to History', async ({
    app,
    page,
    backOffice,
}) => {
    const title = `Hail ${randomUUID().slice(0, 8)}`;
    await launchRegisteredApp({ app, page });
    const expiresAt = new Date(Date.now() + 10_000).toISOString();

    await backOffice.publishAlert({ ...ADVISORY, campusId: 'north', title, expiresAt });

    await expect(page.getByTestId('alert-banner')).toContainText(title);
    await expect(page.getByTestId('alert-banner')).toBeHidden({ timeout: 20_000 });
    await page
        .getByRole('button', { name: /^Emergency/ })
        .first()
        .click();
    await page.getByRole('radio', { name: /^Alerts/ }).click();
    await expect(
        page.getByTestId('alert-history').getByRole('button', { name: title }),
    ).toContainText('Expired');
});

test('an open emergency turns into its all-clear', async ({ app, page, backOffice }) => {
    await launchRegisteredApp({ app, page });
    const id = await backOffice.publishAlert({ ...EMERGENCY, campusId: null, title: 'Gas leak' });
    await page.getByTestId('alert-banner').getByText('Gas leak').click();

    await backOffice.cancelAlert(id, 'The leak is fixed.');

    await expect(page.getByText('The leak is fixed.')).toBeVisible();
});
