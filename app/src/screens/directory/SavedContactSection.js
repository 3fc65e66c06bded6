import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useSavedContactActions } from '../../hooks/useSavedContacts';
import { NoteDialog } from './NoteDialog';
import { savedContactPropType } from './propTypes';

export function SavedContactSection({ savedContact }) {
    const { person, note } = savedContact;
    const { updateNote, addToDeviceContacts } = useSavedContactActions();
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    return (
        <>
            <SectionHeader title="In your Favourites" />
            <RowGroup>
                <ListRow
                    icon="create-outline"
                    title={note ? 'Your note' : 'Add a note'}
                    subtitle={note}
                    onPress={() => setIsDialogVisible(true)}
                />
                <ListRow
                    icon="person-add-outline"
                    title="Add to phone contacts"
                    onPress={() => addToDeviceContacts(person)}
                />
            </RowGroup>
            {isDialogVisible && (
                <NoteDialog
                    title="Your note"
                    initialNote={note}
                    onSave={nextNote => updateNote(savedContact, nextNote)}
                    onClose={() => setIsDialogVisible(false)}
                />
            )}
        </>
    );
}

SavedContactSection.propTypes = {
    savedContact: savedContactPropType.isRequired,
};
