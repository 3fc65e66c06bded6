import { useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** Starts a call. When the device cannot, dialogProps opens a PhoneNumberDialog instead. */
export function useContactCall() {
    const { linking } = useServices();
    const [uncalledContact, setUncalledContact] = useState(null);

    async function callContact(contact) {
        const hasStarted = await linking.placeCall(contact.phone);
        if (!hasStarted) setUncalledContact(contact);
    }

    return {
        callContact,
        dialogProps: { contact: uncalledContact, onClose: () => setUncalledContact(null) },
    };
}
