import PropTypes from 'prop-types';
import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog';
import { TextField } from '../../components/TextField';
import { countCharacters, MAX_NOTE_LENGTH } from '../../lib/people';
import { formatCount } from '../../lib/text';

/** Edits a saved contact's note. Mount it to show it, so that each use starts from `initialNote`. */
export function NoteDialog({ title, message, initialNote = '', onSave, onClose }) {
    const [typedText, setTypedText] = useState(initialNote);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const note = typedText.trim();
    const characterCount = countCharacters(note);
    const excessCount = characterCount - MAX_NOTE_LENGTH;

    function saveNote() {
        if (excessCount <= 0) {
            onClose();
            onSave(note);
        }
    }

    if (isConfirmingDiscard) {
        return (
            <AppDialog
                isVisible
                title="Discard what you typed?"
                cancelLabel="Keep editing"
                confirmLabel="Discard"
                isDestructive
                onConfirm={onClose}
                onClose={() => setIsConfirmingDiscard(false)}
            />
        );
    }
    return (
        <AppDialog
            isVisible
            title={title}
            message={message}
            confirmLabel="Save"
            onConfirm={saveNote}
            onClose={note === initialNote ? onClose : () => setIsConfirmingDiscard(true)}
        >
            {/* No maxLength: it would silently drop the end of pasted text. */}
            <TextField
                label="Note (optional)"
                multiline
                value={typedText}
                onChangeText={setTypedText}
                hint={`${characterCount} of ${MAX_NOTE_LENGTH} characters`}
                errorMessage={
                    excessCount > 0
                        ? `The limit is ${MAX_NOTE_LENGTH}. Remove ${formatCount(excessCount, 'character')}.`
                        : null
                }
            />
        </AppDialog>
    );
}

NoteDialog.propTypes = {
    title: PropTypes.string.isRequired,
    message: PropTypes.string,
    initialNote: PropTypes.string,
    onSave: PropTypes.func.isRequired,
    onClose: PropTypes.func.isRequired,
};
