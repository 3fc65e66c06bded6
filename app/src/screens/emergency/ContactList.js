import { Fragment } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useCampusLabel } from '../../hooks/useCampusLabel';
import { useEmergencyContent } from '../../hooks/useEmergencyContent';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { groupEmergencyContacts } from '../../lib/emergencyContent';
import { PhoneNumberDialog } from './PhoneNumberDialog';
import { useContactCall } from './useContactCall';

export function ContactList() {
    const { emergencyContacts } = useEmergencyContent();
    const groups = groupEmergencyContacts(emergencyContacts, useSelectedCampusId());
    const getCampusLabel = useCampusLabel();
    const { callContact, dialogProps } = useContactCall();

    return (
        <>
            {groups.map(({ campusId, contacts }) => (
                <Fragment key={campusId ?? ''}>
                    <SectionHeader title={getCampusLabel(campusId)} />
                    <RowGroup>
                        {contacts.map(contact => (
                            <ListRow
                                key={contact.id}
                                aria-label={`Call ${contact.label}, ${contact.phone}`}
                                title={contact.label}
                                subtitle={contact.phone}
                                trailing={<IconTile icon="call" tone="success" isRound />}
                                onPress={() => callContact(contact)}
                            />
                        ))}
                    </RowGroup>
                </Fragment>
            ))}
            <PhoneNumberDialog {...dialogProps} />
        </>
    );
}
