import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
    stubApi,
    stubApiError,
    stubApiOffline,
    stubApiPending,
} from '../../../../../dev/testing/api';
import { buildAuthSession } from '../../../../../dev/testing/authSession';
import {
    buildPerson,
    buildSavedContact,
    buildSavedContactStores,
    buildStudent,
} from '../../../../../dev/testing/directoryBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { advanceTime } from '../../../../../dev/testing/interactions';
import { renderDeviceApp } from '../../../../../dev/testing/renderDeviceApp';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { SEARCH_DEBOUNCE_MS } from '../../../hooks/usePeopleSearch';
import { DirectoryScreen } from '../DirectoryScreen';

const person = buildPerson();
const buildResult = (...items) => ({ items, hasMore: false });
const typeSearch = text => fireEvent.changeText(screen.getByRole('searchbox'), text);
const selectFilter = name => fireEvent.press(screen.getByRole('radio', { name }));
const elapseDebounce = () => advanceTime(2 * SEARCH_DEBOUNCE_MS);

beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: true });
});

async function renderSearch(text, options) {
    const result = await renderScreen(DirectoryScreen, options);
    typeSearch(text);
    await elapseDebounce();
    return result;
}

test('acceptance 8: one letter runs no search, and the Student filter asks for sign-in', async () => {
    const requests = stubApi('GET /people', buildResult(person));
    await renderDeviceApp({ url: 'campusguide://directory' });

    typeSearch('a');
    await elapseDebounce();
    selectFilter('Student');
    typeSearch('an');
    await elapseDebounce();
    expect(screen.getByText('Sign in to find students')).toBeVisible();

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    expect(await screen.findByLabelText('University email')).toBeVisible();
    expect(requests).toEqual([]);
});

test.each([1, 2])('lists name, title and department at font scale %d', async fontScale => {
    setFontScale(fontScale);
    stubApi('GET /people', buildResult(person));
    await renderSearch('jose');

    expect(await screen.findByText('José Navarro')).toBeVisible();
    expect(screen.getByText('Registrar · Student Services')).toBeVisible();
    expect(screen.queryByText(/Refine your search/)).toBeNull();
});

test('opens the pressed person', async () => {
    stubApi('GET /people', buildResult(person));
    const { getCurrentRoute } = await renderSearch('jose');
    fireEvent.press(await screen.findByText(person.name));

    expect(getCurrentRoute()).toEqual({ name: 'Person', params: { personId: person.id } });
});

test('sends one request for consecutive keystrokes, with the trimmed text and filter', async () => {
    jest.useFakeTimers();
    const requests = stubApi('GET /people', buildResult(person));
    await renderScreen(DirectoryScreen);
    selectFilter('Staff');
    ['50', '50%', ' 50%_&x '].forEach(typeSearch);

    await screen.findByText(person.name);
    expect(requests.map(request => request.searchParams)).toEqual([
        { query: '50%_&x', type: 'staff' },
    ]);
});

test('shows "Refine your search" when hasMore is true', async () => {
    stubApi('GET /people', { items: [person], hasMore: true });
    await renderSearch('an');

    expect(await screen.findByText(/Refine your search/)).toBeVisible();
});

test('a late response does not replace a newer one', async () => {
    let resolveLateResponse;
    const lateRequests = stubApi(
        'GET /people',
        () => new Promise(resolve => (resolveLateResponse = resolve)),
    );
    await renderSearch('jo');
    await waitFor(() => expect(lateRequests).toHaveLength(1));
    stubApi('GET /people', buildResult(person));
    typeSearch('jose');
    await screen.findByText(person.name);

    resolveLateResponse(buildResult(buildPerson({ id: 'staff-9', name: 'John Late' })));
    await elapseDebounce();

    expect(screen.getByText(person.name)).toBeVisible();
    expect(screen.queryByText('John Late')).toBeNull();
});

describe('while a later search loads', () => {
    beforeEach(async () => {
        stubApi('GET /people', buildResult(person));
        await renderSearch('jo');
        await screen.findByText(person.name);
        stubApiPending('GET /people');
    });

    test('keeps the results of a prefix', async () => {
        typeSearch('jose');
        await elapseDebounce();

        expect(screen.getByText(person.name)).toBeVisible();
    });

    test('shows the skeleton for unrelated text', async () => {
        typeSearch('law');

        expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
    });

    test('shows the skeleton for another filter', async () => {
        selectFilter('Faculty');

        expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
    });
});

test('offers to clear the filter when it finds no one', async () => {
    stubApi('GET /people', ({ request }) =>
        request.url.includes('type=') ? buildResult() : buildResult(person),
    );
    await renderScreen(DirectoryScreen);
    selectFilter('Faculty');
    typeSearch('jose');
    fireEvent.press(await screen.findByRole('button', { name: 'Search everyone' }));

    expect(await screen.findByText(person.name)).toBeVisible();
});

test.each([
    [500, 'Something went wrong'],
    [429, 'Too many searches'],
])('status %d shows "%s" with Retry', async (status, expectedTitle) => {
    stubApiError('GET /people', status);
    await renderSearch('jose');
    await screen.findByText(expectedTitle);

    stubApi('GET /people', buildResult(person));
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(person.name)).toBeVisible();
});

test('shows "You\'re offline" for a search that is not cached', async () => {
    stubApiOffline('GET /people');
    await renderSearch('jose');

    expect(await screen.findByText("You're offline")).toBeVisible();
});

test('shows cached results with the offline bar', async () => {
    stubApi('GET /people', buildResult(person));
    const { services } = await renderSearch('jose');
    await screen.findByText(person.name);
    act(() => services.network.setOnline(false));

    expect(await screen.findByText(/Showing saved information/)).toBeVisible();
    expect(screen.getByText(person.name)).toBeVisible();
});

test('lists the saved contacts of the selected type before a search', async () => {
    const student = buildStudent();
    await renderScreen(DirectoryScreen, {
        authSession: buildAuthSession(),
        stores: buildSavedContactStores(
            buildSavedContact(),
            buildSavedContact({ person: student }),
        ),
    });
    selectFilter('Student');

    expect(screen.getByText(student.name)).toBeVisible();
    expect(screen.queryByText(person.name)).toBeNull();
});
