import { Contact } from 'expo-contacts';

import { splitPersonName } from '../lib/people';

const WORK_LABEL = 'work';

export function createContactsService() {
    return {
        /** Opens the system's new-contact form, which needs no permission, and awaits its closing. */
        async openNewContactForm({ name, title, department, email, phone }) {
            await Contact.presentCreateForm({
                ...splitPersonName(name),
                jobTitle: title,
                department,
                emails: email ? [{ label: WORK_LABEL, address: email }] : [],
                phones: phone ? [{ label: WORK_LABEL, number: phone }] : [],
            });
        },
    };
}
