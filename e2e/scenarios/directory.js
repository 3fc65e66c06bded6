import {
    buildPerson,
    buildSavedContact,
    buildSavedContactStores,
    buildStudent,
} from '../../dev/testing/directoryBuilders';
import { buildQueryStateScenarios } from '../support/scenarios';
import { buildTestAuthSession } from '../support/signIn';

const stores = buildSavedContactStores(
    buildSavedContact({ note: 'Ask about the transcript before Friday' }),
    buildSavedContact({ person: buildPerson({ id: 'faculty-1', name: 'Elena Strauß' }) }),
    buildSavedContact({
        person: buildPerson({ id: 'staff-removed', name: 'Harold Finch' }),
        isUnavailable: true,
    }),
    buildSavedContact({ person: buildStudent() }),
);

function buildSearchInteraction(searchText) {
    return async ({ page }) => {
        await page.getByRole('searchbox').fill(searchText);
        await page.getByText('Find someone').waitFor({ state: 'hidden' });
    };
}

const openContacts = ({ page }) => page.getByRole('radio', { name: 'Contacts' }).click();

export const scenarios = [
    { name: 'start', path: '/directory', expectedText: 'Find someone' },
    { name: 'start-saved', path: '/directory', stores, expectedText: 'José Navarro' },
    {
        name: 'refine',
        path: '/directory',
        authSession: buildTestAuthSession(),
        interact: buildSearchInteraction('an'),
        expectedText: 'Refine your search',
    },
    {
        name: 'results-signed-out',
        path: '/directory',
        interact: buildSearchInteraction('feather'),
        expectedText: 'Looking for a student?',
    },
    {
        name: 'no-results',
        path: '/directory',
        interact: buildSearchInteraction('zzqx'),
        expectedText: 'No one found',
    },
    {
        name: 'student-filter',
        path: '/directory',
        interact: ({ page }) => page.getByRole('radio', { name: 'Student' }).click(),
        expectedText: 'Sign in to find students',
    },
    {
        name: 'rate-limited',
        path: '/directory',
        api: { '/people': 429 },
        interact: buildSearchInteraction('an'),
        expectedText: 'Too many searches',
    },
    ...buildQueryStateScenarios({
        name: 'search',
        path: '/directory',
        apiPaths: ['/people'],
        async interact({ app, page }) {
            await buildSearchInteraction('chemistry')({ page });
            await app.waitForRequests();
        },
    }),
    { name: 'person', path: '/people/faculty-1', expectedText: 'Elena Strauß' },
    { name: 'person-long-name', path: '/people/staff-3', expectedText: 'Maximiliana' },
    { name: 'person-email-only', path: '/people/staff-2', expectedText: 'Wendell Ames' },
    { name: 'person-saved', path: '/people/staff-1', stores, expectedText: 'Your note' },
    { name: 'person-unavailable', path: '/people/student-2', expectedText: 'Person unavailable' },
    ...buildQueryStateScenarios({
        name: 'person',
        path: '/people/faculty-1',
        apiPaths: ['/people/*'],
    }),
    {
        name: 'save-contact',
        path: '/people/faculty-1',
        async interact({ page }) {
            await page.getByRole('button', { name: 'Save contact' }).click();
            await page.getByRole('textbox').fill('Office hours on Tuesdays at 2');
        },
        expectedText: '29 of 200 characters',
    },
    {
        name: 'favorites',
        path: '/favorites',
        stores,
        interact: openContacts,
        expectedText: 'Unavailable',
    },
    {
        name: 'favorites-empty',
        path: '/favorites',
        interact: openContacts,
        expectedText: 'No saved contacts yet',
    },
];
