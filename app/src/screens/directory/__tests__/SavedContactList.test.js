import { fireEvent, screen } from '@testing-library/react-native';

import { stubApi, stubApiError, stubApiOffline } from '../../../../../dev/testing/api';
import {
    buildPerson,
    buildSavedContact,
    buildSavedContactStores,
} from '../../../../../dev/testing/directoryBuilders';
import { pressButton } from '../../../../../dev/testing/interactions';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { SavedContactList } from '../SavedContactList';

const person = buildPerson();
const stores = buildSavedContactStores(buildSavedContact({ note: 'Transcripts' }));

beforeEach(() => {
    stubApi('GET /people/:id', person);
});

test('shows an empty state that opens the directory on a fresh install', async () => {
    const { getCurrentRoute } = await renderScreen(SavedContactList);
    expect(screen.getByText('No saved contacts yet')).toBeVisible();
    pressButton('Open the directory');

    expect(getCurrentRoute().name).toBe('Directory');
});

test('opens the pressed contact', async () => {
    const { getCurrentRoute } = await renderScreen(SavedContactList, { stores });
    fireEvent.press(screen.getByText(/Transcripts/));

    expect(getCurrentRoute()).toEqual({ name: 'Person', params: { personId: person.id } });
});

test('Undo restores a removed contact with its note', async () => {
    await renderScreen(SavedContactList, { stores });
    pressButton('Remove José Navarro');
    await screen.findByText('No saved contacts yet');
    pressButton('Undo');

    expect(screen.getByText(/Transcripts/)).toBeVisible();
});

test('keeps refreshed details for an offline restart', async () => {
    stubApi('GET /people/:id', buildPerson({ title: 'Dean' }));
    const { services, unmount } = await renderScreen(SavedContactList, { stores });
    await screen.findByText(/Dean/);
    unmount();

    services.network.setOnline(false);
    await renderScreen(SavedContactList, { services });

    expect(screen.getByText(/Dean/)).toBeVisible();
});

test('marks an unlisted person unavailable, and can remove them', async () => {
    stubApiError('GET /people/:id', 404, 'person_not_found');
    await renderScreen(SavedContactList, { stores });
    await screen.findByText(/Unavailable/);
    pressButton('Remove José Navarro');

    expect(screen.getByText('No saved contacts yet')).toBeVisible();
});

test('clears the unavailable mark when the person is listed again', async () => {
    const unavailableStores = buildSavedContactStores(buildSavedContact({ isUnavailable: true }));
    await renderScreen(SavedContactList, { stores: unavailableStores });

    expect(await screen.findByText('Registrar · Student Services')).toBeVisible();
});

test.each([
    ['a 404 from a proxy', () => stubApiError('GET /people/:id', 404, 'not_found')],
    ['a network failure', () => stubApiOffline('GET /people/:id')],
])('%s does not mark a contact unavailable', async (_, stubFailure) => {
    stubFailure();
    await renderScreen(SavedContactList, { stores });
    await screen.findByText(/Showing saved information/);

    expect(screen.getByText(/Registrar/)).toBeVisible();
});

test('an unreadable stored contact does not hide the others', async () => {
    const damagedStores = buildSavedContactStores({ personId: 7 }, buildSavedContact());
    await renderScreen(SavedContactList, { stores: damagedStores });

    expect(screen.getByText(person.name)).toBeVisible();
});
