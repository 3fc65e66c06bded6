import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window shows the app in a phone frame that the dev controls drive', async ({
    app,
    page,
}) => {
    await app.launch({ path: '/weather' });
    const phone = page.frameLocator('iframe');
    await expect(phone.getByRole('heading', { name: 'Weather' })).toBeVisible();

    await page.getByRole('button', { name: 'Go offline' }).click();

    await expect(phone.getByText("You're offline").filter({ visible: true })).toBeVisible();
});
