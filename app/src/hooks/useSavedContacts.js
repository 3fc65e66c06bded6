import { useToast } from '../components/ToastProvider';
import { isSavedContactVisible } from '../lib/people';
import { useSavedContactStore } from '../stores/savedContactStore';
import { useServices } from './useServices';
import { useViewerId } from './useViewerId';

/** Returns the contacts that the viewer may see, by name, and how many a sign-in may reveal. */
export function useSavedContacts() {
    const viewerId = useViewerId();
    const allContacts = useSavedContactStore(state => state.savedContacts);
    const savedContacts = allContacts
        .filter(contact => isSavedContactVisible(contact, viewerId))
        .sort((a, b) => a.person.name.localeCompare(b.person.name));

    const hiddenContactCount = viewerId === null ? allContacts.length - savedContacts.length : 0;

    return { savedContacts, hiddenContactCount };
}

export function useSavedContactActions() {
    const { contacts, haptics } = useServices();
    const viewerId = useViewerId();
    const showToast = useToast();
    const { addSavedContact, removeSavedContact, updateSavedContact } = useSavedContactStore();

    async function addToDeviceContacts(person) {
        try {
            await contacts.openNewContactForm(person);
        } catch {
            showToast("Saved in Favourites, but your phone's contacts couldn't be opened.");
        }
    }

    function saveContact(person, note) {
        addSavedContact({
            personId: person.id,
            note,
            addedAt: new Date().toISOString(),
            person,
            isUnavailable: false,
            ownerId: person.type === 'student' ? viewerId : null,
        });
        haptics.notifySuccess();
        addToDeviceContacts(person);
    }

    function removeContact(contact) {
        removeSavedContact(contact);
        haptics.notifySelection();
        showToast(`Removed ${contact.person.name}`, {
            actionLabel: 'Undo',
            onActionPress: () => addSavedContact(contact),
        });
    }

    function updateNote(contact, note) {
        updateSavedContact(contact, { note });
        haptics.notifySuccess();
    }

    return { saveContact, removeContact, updateNote, addToDeviceContacts };
}
