import { expect, test } from './support/fixtures';

test('acceptance 10: with units set to F, 20 °C shows as 68°', async ({ app, page }) => {
    await app.launch({ settings: { campusId: 'north', hasCompletedOnboarding: true, units: 'C' } });
    await expect(page.getByRole('button', { name: /^20°/ })).toBeVisible();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Temperature' }).click();
    await page.getByRole('radio', { name: 'Fahrenheit' }).click();
    await page.getByRole('tab', { name: 'Home' }).click();

    await expect(page.getByRole('button', { name: /^68°/ })).toBeVisible();
});

test('the campus chosen in the switcher is still selected after a restart', async ({
    app,
    page,
}) => {
    await app.launch();
    await page.getByRole('button', { name: 'change campus' }).click();
    await page.getByRole('radio', { name: 'Harbor Campus' }).click();

    await app.launch({ settings: null });

    await expect(page.getByRole('button', { name: 'Harbor Campus, change campus' })).toBeVisible();
});
