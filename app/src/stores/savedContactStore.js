import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { zStoredList } from './storedList';

// Declared apart from the API's schema, so that a new API field does not invalidate stored items.
const zPersonSnapshot = z.object({
    id: z.string(),
    type: z.enum(['faculty', 'staff', 'student']),
    name: z.string(),
    title: z.string(),
    department: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    officeBuildingId: z.string().nullable(),
    officeBuildingName: z.string().nullable(),
    officeRoom: z.string().nullable(),
});

// `person` keeps a contact usable offline, and names it after it leaves the directory.
const zSavedContact = z.object({
    personId: z.string(),
    note: z.string(),
    addedAt: z.string(),
    person: zPersonSnapshot,
    isUnavailable: z.boolean(),
});

export const useSavedContactStore = createPersistedStore({
    name: 'savedContacts',
    version: 1,
    schema: z.object({ savedContacts: zStoredList(zSavedContact) }),
    createActions: (set, get) => {
        const listOtherContacts = personId =>
            get().savedContacts.filter(contact => contact.personId !== personId);
        return {
            addSavedContact: contact =>
                set({ savedContacts: [...listOtherContacts(contact.personId), contact] }),
            removeSavedContact: personId => set({ savedContacts: listOtherContacts(personId) }),
            updateSavedContact: (personId, changes) =>
                set({
                    savedContacts: get().savedContacts.map(contact =>
                        contact.personId === personId ? { ...contact, ...changes } : contact,
                    ),
                }),
        };
    },
});
