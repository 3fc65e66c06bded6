import { expect, test } from './support/fixtures';
import { buildTestAuthSession, submitSignIn } from './support/signIn';

const DEBOUNCE_WAIT_MS = 1000;

function recordSearches(page) {
    const searches = [];
    page.on('request', request => {
        const url = new URL(request.url());
        if (url.pathname === '/people' && request.method() === 'GET') {
            searches.push(Object.fromEntries(url.searchParams));
        }
    });
    return searches;
}

test('acceptance 8: one letter runs no search, and the Student filter asks for sign-in', async ({
    app,
    page,
}) => {
    const searches = recordSearches(page);
    await app.launch({ path: '/directory' });

    await page.getByRole('searchbox').fill('a');
    await page.waitForTimeout(DEBOUNCE_WAIT_MS);
    expect(searches).toEqual([]);

    await page.getByRole('radio', { name: 'Student' }).click();
    await page.getByRole('searchbox').fill('an');
    await page.waitForTimeout(DEBOUNCE_WAIT_MS);
    await expect(page.getByText('Sign in to find students')).toBeVisible();
    expect(searches).toEqual([]);

    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitSignIn(page);
    await expect(page.getByText('Refine your search')).toBeVisible();
    expect(searches).toEqual([{ query: 'an', type: 'student' }]);
});

test('search ignores accents, word order and a small typo', async ({ app, page }) => {
    const expectedNamesBySearchText = {
        'navarro jose': 'José Navarro',
        strauss: 'Elena Strauß',
        'soren lindqvsit': 'Søren Lindqvist',
    };
    await app.launch({ path: '/directory' });

    for (const [searchText, name] of Object.entries(expectedNamesBySearchText)) {
        await page.getByRole('searchbox').fill(searchText);
        await expect(page.getByRole('button', { name }).first()).toBeVisible();
    }
});

test("Office shows the person's building, and Back returns to the person", async ({
    app,
    page,
}) => {
    await app.launch({ path: '/people/faculty-1' });

    await page.getByRole('button', { name: 'Office', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Walk here' })).toBeVisible();
    await expect(page).toHaveURL(/north-sci/);
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('heading', { name: 'Elena Strauß' })).toBeVisible();
});

test('a saved contact keeps its note and can be called offline after a restart', async ({
    app,
    page,
}) => {
    await app.launch({ path: '/people/faculty-1' });
    await page.getByRole('button', { name: 'Save contact' }).click();
    await page.getByRole('textbox').fill('Thesis advisor');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('Your note')).toBeVisible();

    await app.launch({ path: '/favorites', isOffline: true });
    await page.getByRole('radio', { name: 'Contacts' }).click();
    await page.getByRole('button', { name: 'Thesis advisor' }).click();
    await page.getByRole('button', { name: 'Call', exact: true }).click();

    const openedUrls = await app.evaluateServices(({ linking }) => linking.openedUrls);
    expect(openedUrls).toEqual([expect.stringMatching(/^tel:.*0101$/)]);
});

test('signing out hides a student in search and in saved contacts', async ({ app, page }) => {
    await app.launch({ path: '/people/student-2', authSession: buildTestAuthSession() });
    await page.getByRole('button', { name: 'Save contact' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('tab', { name: 'Favourites' }).click();
    await page.getByRole('radio', { name: 'Contacts' }).click();
    await expect(page.getByText('Saved students are hidden')).toBeVisible();
    await expect(page.getByText('Anika Whitlock')).toHaveCount(0);

    await page.getByRole('button', { name: 'Open the directory' }).click();
    await page.getByRole('searchbox').fill('anika whitlock');
    await expect(page.getByText('Looking for a student?')).toBeVisible();
    await expect(page.getByText('Anika Whitlock')).toHaveCount(0);
});
