import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';

import { stubApi, stubApiError, stubApiPending } from '../../../../../dev/testing/api';
import { buildAuthSession } from '../../../../../dev/testing/authSession';
import {
    buildSavedContact,
    buildSavedContactStores,
    buildStudent,
} from '../../../../../dev/testing/directoryBuilders';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { useAuthSession } from '../../../hooks/useAuthSession';
import { DirectoryScreen } from '../DirectoryScreen';
import { PersonScreen } from '../PersonScreen';
import { SavedContactList } from '../SavedContactList';

const student = buildStudent();
const authSession = buildAuthSession();
const expiredAuthSession = buildAuthSession({ expiresAt: '2020-01-01T00:00:00Z' });
const stores = buildSavedContactStores(buildSavedContact({ person: student, note: 'Lab partner' }));
const params = { personId: student.id };

function AuthSessionButtons() {
    const { signIn, signOut } = useAuthSession();
    const otherAuthSession = buildAuthSession({ userId: 'staff-1', accessToken: 'other-token' });
    return (
        <>
            <Button title="End authSession" onPress={signOut} />
            <Button title="Switch user" onPress={() => signIn(otherAuthSession)} />
        </>
    );
}

async function renderStudentSearch() {
    stubApi('GET /people', { items: [student], hasMore: false });
    const result = await renderScreen(
        <>
            <AuthSessionButtons />
            <DirectoryScreen />
        </>,
        { authSession },
    );
    fireEvent.changeText(screen.getByRole('searchbox'), 'anika');
    await screen.findByText(student.name);
    return result;
}

const serializeStorage = services => [...services.storage.items].join();
const serializeCache = queryClient => JSON.stringify(queryClient.getQueriesData({}));

test('search results are not written to storage', async () => {
    const { services } = await renderStudentSearch();

    expect(serializeStorage(services)).not.toMatch(/anika/i);
});

test("a viewed student's record is not written to storage", async () => {
    stubApi('GET /people/:id', student);
    const { services } = await renderScreen(PersonScreen, { params, authSession });
    await screen.findByText(student.name);

    expect(serializeStorage(services)).not.toMatch(/anika/i);
});

test.each(['End authSession', 'Switch user'])(
    '"%s" removes students from the screen and the cache before the next response',
    async buttonTitle => {
        const { queryClient } = await renderStudentSearch();
        const requests = stubApiPending('GET /people');

        fireEvent.press(screen.getByRole('button', { name: new RegExp(buttonTitle, 'i') }));
        await waitFor(() => expect(requests).toHaveLength(1));

        expect(screen.queryByText(student.name)).toBeNull();
        expect(serializeCache(queryClient)).not.toMatch(student.name);
    },
);

test('a 401 hides the students that an earlier search found', async () => {
    const { queryClient } = await renderStudentSearch();
    stubApiError('GET /people', 401, 'unauthorized');

    await act(() => queryClient.refetchQueries());

    await waitFor(() => expect(screen.queryByText(student.name)).toBeNull());
});

test('a search sends no token after expiry', async () => {
    const requests = stubApi('GET /people', { items: [], hasMore: false });
    await renderScreen(DirectoryScreen, { authSession: expiredAuthSession });
    fireEvent.changeText(screen.getByRole('searchbox'), 'anika');
    await screen.findByText('No one found');

    expect(requests[0].headers).not.toHaveProperty('authorization');
});

describe.each([
    ['signed out', undefined],
    ['expired', expiredAuthSession],
])('a saved student, when %s,', (_, storedAuthSession) => {
    const options = { stores, params, authSession: storedAuthSession };

    test('is hidden in Favourites and not requested', async () => {
        const requests = stubApiPending('GET /people/:id');
        await renderScreen(SavedContactList, options);

        expect(screen.getByText(/Saved students are hidden/)).toBeVisible();
        expect(screen.queryByText(/Anika|Lab partner/)).toBeNull();
        expect(requests).toEqual([]);
    });

    test('is hidden in the directory', async () => {
        await renderScreen(DirectoryScreen, options);

        expect(screen.queryByText(student.name)).toBeNull();
    });

    test('is hidden behind a link', async () => {
        stubApiError('GET /people/:id', 500);
        await renderScreen(PersonScreen, options);
        await screen.findByText('Something went wrong');

        expect(screen.queryByText(student.name)).toBeNull();
    });
});

test('a signed-out 404 does not mark a saved student unavailable', async () => {
    stubApiError('GET /people/:id', 404, 'person_not_found');
    const { services, unmount } = await renderScreen(PersonScreen, { stores, params });
    await screen.findByText('Person unavailable');
    unmount();

    stubApiPending('GET /people/:id');
    await renderScreen(SavedContactList, { services, authSession });

    expect(screen.getByText(/First-year student.*Lab partner/s)).toBeVisible();
});

describe('a saved student, when another user is signed in,', () => {
    const options = { stores, params, authSession: buildAuthSession({ userId: 'student-3' }) };

    test('is hidden in Favourites', async () => {
        await renderScreen(SavedContactList, options);

        expect(screen.getByText('No saved contacts yet')).toBeVisible();
    });

    test("keeps the owner's note when that user saves the same student", async () => {
        stubApi('GET /people/:id', student);
        const { services } = await renderScreen(PersonScreen, options);

        fireEvent.press(await screen.findByRole('button', { name: 'Save contact' }));
        fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

        const { savedContacts } = JSON.parse(
            services.storage.items.get('store:savedContacts'),
        ).state;
        expect(savedContacts).toMatchObject([
            { ownerId: authSession.userId, note: 'Lab partner' },
            { ownerId: 'student-3', note: '' },
        ]);
    });
});
