import { Contact } from 'expo-contacts';

import { buildPerson } from '../../../../dev/testing/directoryBuilders';
import { createContactsService } from '../contactsService';

test('openNewContactForm prefills the name, position, email and phone', async () => {
    await createContactsService().openNewContactForm(buildPerson());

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
    await createContactsService().openNewContactForm(buildPerson({ email: null, phone: null }));

    expect(Contact.presentCreateForm).toHaveBeenCalledWith(
        expect.objectContaining({ emails: [], phones: [] }),
    );
});

test('openNewContactForm resolves when the user cancels the form', async () => {
    jest.mocked(Contact.presentCreateForm).mockResolvedValueOnce(false);

    await expect(
        createContactsService().openNewContactForm(buildPerson()),
    ).resolves.toBeUndefined();
});
