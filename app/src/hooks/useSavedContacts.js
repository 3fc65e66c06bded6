import { useToast } from '../components/ToastProvider';
import { isPersonTypeVisible } from '../lib/people';
import { useSavedContactStore } from '../stores/savedContactStore';
import { useServices } from './useServices';
import { useViewerId } from './useViewerId';

/** Returns the saved contacts that the viewer may see, by name, and the number of the others. */
export function useSavedContacts() {
    const viewerId = useViewerId();
    const allContacts = useSavedContactStore(state => state.savedContacts);
    const savedContacts = allContacts
        .filter(({ person }) => isPersonTypeVisible(person.type, viewerId))
        .sort((a, b) => a.person.name.localeCompare(b.person.name));

    return { savedContacts, hiddenContactCount: allContacts.length - savedContacts.length };
}

export function useSavedContactActions() {
    const { contacts, haptics } = useServices();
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
        const addedAt = new Date().toISOString();
        addSavedContact({ personId: person.id, note, addedAt, person, isUnavailable: false });
        haptics.notifySuccess();
        addToDeviceContacts(person);
    }

    function removeContact(contact) {
        removeSavedContact(contact.personId);
        haptics.notifySelection();
        showToast(`Removed ${contact.person.name}`, {
            actionLabel: 'Undo',
            onActionPress: () => addSavedContact(contact),
        });
    }

    function updateNote(personId, note) {
        updateSavedContact(personId, { note });
        haptics.notifySuccess();
    }

    return { saveContact, removeContact, updateNote, addToDeviceContacts };
}
