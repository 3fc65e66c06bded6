import { fireEvent, screen } from '@testing-library/react-native';
import { Contact } from 'expo-contacts';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { stubApi, stubApiError, stubApiOffline } from '../../../../../dev/testing/api';
import { buildAuthSession } from '../../../../../dev/testing/authSession';
import {
    buildPerson,
    buildSavedContact,
    buildSavedContactStores,
} from '../../../../../dev/testing/directoryBuilders';
import { setFontScale } from '../../../../../dev/testing/fontScale';
import { renderDeviceApp } from '../../../../../dev/testing/renderDeviceApp';
import { renderScreen } from '../../../../../dev/testing/renderScreen';
import { useSavedContactStore } from '../../../stores/savedContactStore';
import { PersonScreen } from '../PersonScreen';

const person = buildPerson();
const params = { personId: person.id };
const stores = buildSavedContactStores(buildSavedContact({ note: 'Transcripts' }));

// The round action precedes the row of the same name.
const pressButton = name => fireEvent.press(screen.getAllByRole('button', { name })[0]);
const getNoteField = () => screen.getByLabelText('Note (optional)');
const getSavedContacts = () => useSavedContactStore.getState().savedContacts;

async function renderPerson(listedPerson = person, options) {
    stubApi('GET /people/:id', listedPerson);
    const result = await renderScreen(PersonScreen, { params, ...options });
    await screen.findByText(listedPerson.name);
    return result;
}

async function typeNote(note, buttonName = 'Save contact') {
    pressButton(buttonName);
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
}

test.each([
    ['Call', /^tel:312-?555-?0117$/],
    ['Email', /^mailto:navarro@larkspur.example$/],
])('%s opens its URL', async (name, expectedUrl) => {
    const { services } = await renderPerson();
    pressButton(name);

    expect(services.linking.openedUrls).toEqual([expect.stringMatching(expectedUrl)]);
});

test("Office opens the person's building", async () => {
    const { getCurrentRoute } = await renderPerson();
    pressButton('Office');

    expect(getCurrentRoute()).toEqual({ name: 'Building', params: { buildingId: 'north-adm' } });
});

test.each([
    [/Call/, { phone: null }],
    [/Email/, { email: null }],
    [/Office/, { officeBuildingId: null, officeBuildingName: null }],
])('hides %s when its field is missing', async (name, missingFields) => {
    await renderPerson(buildPerson(missingFields));

    expect(screen.queryByRole('button', { name })).toBeNull();
});

test('shows an unlisted person as unavailable', async () => {
    stubApiError('GET /people/:id', 404, 'person_not_found');
    await renderScreen(PersonScreen, { params, stores, authSession: buildAuthSession() });

    expect(await screen.findByText('Person unavailable')).toBeVisible();
    expect(screen.queryByText(person.email)).toBeNull();
});

test('shows a search result when its own request fails', async () => {
    stubApi('GET /people', { items: [person], hasMore: false });
    stubApiOffline('GET /people/:id');
    await renderDeviceApp({ url: 'campusguide://directory' });
    fireEvent.changeText(screen.getByRole('searchbox'), 'jose');
    fireEvent.press(await screen.findByText(person.name));

    expect(await screen.findByText(/Showing saved information/)).toBeVisible();
    expect(screen.getByText(person.phone)).toBeVisible();
});

describe('Save contact', () => {
    test.each([1, 2])(
        "stores the note and opens the device's form at font scale %d",
        async fontScale => {
            setFontScale(fontScale);
            stubApi('GET /people/:id', person);
            await renderDeviceApp({ url: `campusguide://people/${person.id}` });
            await screen.findByText(person.name);
            await typeNote(' <b>Transcripts</b> ');
            pressButton('Save');

            expect(await screen.findByText('<b>Transcripts</b>')).toBeVisible();
            expect(getSavedContacts()).toEqual([
                buildSavedContact({ note: '<b>Transcripts</b>', addedAt: expect.any(String) }),
            ]);
            expect(
                Platform.select({ ios: Contact.presentCreateForm, android: startActivityAsync }),
            ).toHaveBeenCalledTimes(1);
        },
    );

    test('accepts a note of 200 characters, counting an emoji as one', async () => {
        const note = '🎓'.repeat(200);
        await renderPerson();
        await typeNote(note);
        pressButton('Save');

        expect(getSavedContacts()).toEqual([expect.objectContaining({ note })]);
    });

    test('refuses a note of 201 characters and keeps the text', async () => {
        const note = 'x'.repeat(201);
        await renderPerson();
        await typeNote(note);
        pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent(/Remove 1 character\./);
        expect(getNoteField()).toHaveDisplayValue(note);
        expect(getSavedContacts()).toEqual([]);
    });

    test('keeps a typed note when the user declines to discard it', async () => {
        await renderPerson();
        await typeNote('Transcripts');
        pressButton('Cancel');
        pressButton('Keep editing');

        expect(getNoteField()).toHaveDisplayValue('Transcripts');
    });

    test('saves nothing when the note is discarded', async () => {
        const { services } = await renderPerson();
        await typeNote('Transcripts');
        pressButton('Cancel');
        pressButton('Discard');

        expect(getSavedContacts()).toEqual([]);
        expect(services.contacts.presentedPeople).toEqual([]);
    });

    test("keeps the contact when the device's form fails", async () => {
        const { services } = await renderPerson();
        services.contacts.setAvailable(false);
        await typeNote('');
        pressButton('Save');

        expect(await screen.findByText(/contacts couldn't be opened/)).toBeOnTheScreen();
        expect(getSavedContacts()).toHaveLength(1);
    });
});

describe('a saved contact', () => {
    test('opens offline', async () => {
        stubApiOffline('GET /people/:id');
        await renderScreen(PersonScreen, { params, stores });
        await screen.findByText(/Showing saved information/);

        expect(screen.getByText(person.phone)).toBeVisible();
    });

    test("changes its note without opening the device's form", async () => {
        const { services } = await renderPerson(person, { stores });
        await typeNote('Diplomas', /Your note/);
        pressButton('Save');

        expect(screen.getByText('Diplomas')).toBeVisible();
        expect(services.contacts.presentedPeople).toEqual([]);
    });

    test("reopens the device's form", async () => {
        const { services } = await renderPerson(person, { stores });
        pressButton('Add to phone contacts');

        expect(services.contacts.presentedPeople).toEqual([person]);
    });

    test('is removed by its Saved button', async () => {
        await renderPerson(person, { stores });
        pressButton(/Remove from Favourites/);

        expect(getSavedContacts()).toEqual([]);
    });
});
