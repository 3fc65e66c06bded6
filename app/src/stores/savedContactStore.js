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
    // The user who saved a student. It is null for faculty and staff, whom everyone can see.
    ownerId: z.string().nullable().catch(null),
});

function isSameContact(first, second) {
    return first.personId === second.personId && first.ownerId === second.ownerId;
}

export const useSavedContactStore = createPersistedStore({
    name: 'savedContacts',
    version: 1,
    schema: z.object({ savedContacts: zStoredList(zSavedContact) }),
    createActions: (set, get) => {
        const listOtherContacts = contact =>
            get().savedContacts.filter(other => !isSameContact(other, contact));
        return {
            addSavedContact: contact =>
                set({ savedContacts: [...listOtherContacts(contact), contact] }),
            removeSavedContact: contact => set({ savedContacts: listOtherContacts(contact) }),
            updateSavedContact: (contact, changes) =>
                set({
                    savedContacts: get().savedContacts.map(other =>
                        isSameContact(other, contact) ? { ...other, ...changes } : other,
                    ),
                }),
        };
    },
});
