import { useState } from 'react';

import { RoundButton } from '../../components/RoundButton';
import { useSavedContactActions } from '../../hooks/useSavedContacts';
import { NoteDialog } from './NoteDialog';
import { personPropType, savedContactPropType } from './propTypes';

export function SaveContactButton({ person, savedContact }) {
    const { saveContact, removeContact } = useSavedContactActions();
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    if (savedContact) {
        return (
            <RoundButton
                icon="heart"
                caption="Saved"
                aria-label="Saved. Remove from Favourites"
                isSelected
                onPress={() => removeContact(savedContact)}
            />
        );
    }
    return (
        <>
            <RoundButton
                icon="person-add-outline"
                tone="accent"
                caption="Save contact"
                aria-label="Save contact"
                onPress={() => setIsDialogVisible(true)}
            />
            {isDialogVisible && (
                <NoteDialog
                    title="Save contact"
                    message="Adds them to Favourites, then opens your phone's new-contact form."
                    onSave={note => saveContact(person, note)}
                    onClose={() => setIsDialogVisible(false)}
                />
            )}
        </>
    );
}

SaveContactButton.propTypes = {
    person: personPropType.isRequired,
    savedContact: savedContactPropType,
};
