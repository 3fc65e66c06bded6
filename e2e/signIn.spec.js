import { expect, test } from './support/fixtures';
import { buildTestAuthSession, submitCode, submitEmail, submitSignIn } from './support/signIn';

test('a mailed code signs the user in, and the sign-in survives a restart', async ({
    app,
    page,
}) => {
    const { name, email } = await app.requestApi('GET /people/faculty-2');
    const getMailBody = async () => (await app.requestApi(`GET /dev/mail/${email}`)).body;
    const previousMailBody = await getMailBody();
    await app.launch({ path: '/settings' });

    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitEmail(page, ` ${email.toUpperCase()} `);
    await expect.poll(getMailBody, { timeout: 20_000 }).not.toBe(previousMailBody);
    await submitCode(page, await getMailBody());
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
    await app.launch({ path: '/settings' });

    await expect(page.getByText(name)).toBeVisible();
});

test('a refused token opens sign-in, which returns to the same search', async ({ app, page }) => {
    const authSession = { ...buildTestAuthSession(), accessToken: 'revoked-token' };
    await app.launch({ path: '/directory', authSession });

    await page.getByRole('searchbox').fill('anika whitlock');
    await expect(page.getByRole('heading', { name: 'Your sign-in has expired' })).toBeVisible();
    await submitSignIn(page);

    await expect(page.getByRole('button', { name: 'Anika Whitlock' }).first()).toBeVisible();
});
