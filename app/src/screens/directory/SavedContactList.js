import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { Placeholder } from '../../components/Placeholder';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { RoundButton } from '../../components/RoundButton';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useSavedContactSync } from '../../hooks/usePerson';
import { useSavedContactActions, useSavedContacts } from '../../hooks/useSavedContacts';
import { formatPosition } from '../../lib/people';
import { PersonRow } from './PersonRow';
import { savedContactPropType } from './propTypes';
import { SignInNotice } from './SignInNotice';

function SavedContactRow({ contact }) {
    const { removeContact } = useSavedContactActions();
    const { person, note, isUnavailable } = contact;
    const status = isUnavailable ? 'Unavailable' : formatPosition(person);
    const subtitle = note ? `${status}\n“${note}”` : status;
    const action = (
        <RoundButton
            icon="heart"
            tone="accent"
            aria-label={`Remove ${person.name}`}
            onPress={() => removeContact(contact)}
        />
    );

    return isUnavailable ? (
        <ListRow
            icon="person-outline"
            tone="neutral"
            title={person.name}
            subtitle={subtitle}
            action={action}
        />
    ) : (
        <PersonRow person={person} subtitle={subtitle} action={action} />
    );
}

SavedContactRow.propTypes = {
    contact: savedContactPropType.isRequired,
};

export function SavedContactList() {
    const navigation = useNavigation();
    const { savedContacts, hiddenContactCount } = useSavedContacts();
    const query = useSavedContactSync(savedContacts);

    return (
        <ScreenScrollView onRefresh={query.refetch}>
            {hiddenContactCount > 0 && <SignInNotice message="Saved students are hidden." />}
            {savedContacts.length === 0 ? (
                <Placeholder
                    icon="people-outline"
                    title={hiddenContactCount > 0 ? 'No other contacts' : 'No saved contacts yet'}
                    hint="Find someone in the directory and tap Save contact to keep them here."
                    actionLabel="Open the directory"
                    actionIcon="search-outline"
                    onActionPress={() => navigation.navigate('Directory')}
                />
            ) : (
                <>
                    <QueryStatusBar query={query} />
                    <RowGroup>
                        {savedContacts.map(contact => (
                            <SavedContactRow key={contact.personId} contact={contact} />
                        ))}
                    </RowGroup>
                </>
            )}
        </ScreenScrollView>
    );
}
