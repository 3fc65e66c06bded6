import PropTypes from 'prop-types';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../hooks/useServices';

export function PhoneNumberDialog({ contact, onClose }) {
    const { clipboard } = useServices();
    const showToast = useToast();
    if (!contact) return null;

    async function copyNumber() {
        await clipboard.copyText(contact.phone);
        onClose();
        showToast('Number copied');
    }

    return (
        <AppDialog
            isVisible
            title={contact.label}
            message="This device can't make calls. Dial this number from a phone:"
            cancelLabel="Close"
            onClose={onClose}
            confirmLabel="Copy number"
            onConfirm={copyNumber}
        >
            <AppText variant="title" selectable>
                {contact.phone}
            </AppText>
        </AppDialog>
    );
}

PhoneNumberDialog.propTypes = {
    contact: PropTypes.shape({
        label: PropTypes.string.isRequired,
        phone: PropTypes.string.isRequired,
    }),
    onClose: PropTypes.func.isRequired,
};
