import { Contact } from 'expo-contacts';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { buildPerson } from '../../../../dev/testing/directoryBuilders';
import { createContactsService } from '../contactsService';

const { openNewContactForm } = createContactsService();

describe('on iOS', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

    test('openNewContactForm prefills the name, position, email and phone', async () => {
        await openNewContactForm(buildPerson());

        expect(Contact.presentCreateForm).toHaveBeenCalledWith({
            prefix: '',
            givenName: 'José',
            familyName: 'Navarro',
            suffix: '',
            jobTitle: 'Registrar',
            department: 'Student Services',
            emails: [{ label: 'work', address: 'navarro@larkspur.example' }],
            phones: [{ label: 'work', number: '312-555-0117' }],
        });
    });

    test('openNewContactForm omits a null email and phone', async () => {
        await openNewContactForm(buildPerson({ email: null, phone: null }));

        expect(Contact.presentCreateForm).toHaveBeenCalledWith(
            expect.objectContaining({ emails: [], phones: [] }),
        );
    });

    test('openNewContactForm resolves when the user cancels the form', async () => {
        jest.mocked(Contact.presentCreateForm).mockResolvedValueOnce(false);

        await expect(openNewContactForm(buildPerson())).resolves.toBeUndefined();
    });
});

describe('on Android', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

    test('openNewContactForm prefills the name, title, email and phone', async () => {
        await openNewContactForm(buildPerson());

        expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.INSERT', {
            type: 'vnd.android.cursor.dir/contact',
            extra: {
                name: 'José Navarro',
                job_title: 'Registrar',
                email: 'navarro@larkspur.example',
                email_type: 2,
                phone: '312-555-0117',
                phone_type: 3,
                finishActivityOnSaveCompleted: true,
            },
        });
    });

    test('openNewContactForm omits an empty title and a null email and phone', async () => {
        await openNewContactForm(buildPerson({ title: '', email: null, phone: null }));

        const [, { extra }] = jest.mocked(startActivityAsync).mock.lastCall;
        expect(extra).toEqual({ name: 'José Navarro', finishActivityOnSaveCompleted: true });
    });
});
