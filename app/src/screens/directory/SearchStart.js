import PropTypes from 'prop-types';

import { Placeholder } from '../../components/Placeholder';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useSavedContacts } from '../../hooks/useSavedContacts';
import { PersonRow } from './PersonRow';

/** The directory before a search: the saved contacts of `personType`, or else a hint. */
export function SearchStart({ personType }) {
    const people = useSavedContacts()
        .savedContacts.filter(contact => !contact.isUnavailable)
        .map(contact => contact.person)
        .filter(person => personType === null || person.type === personType);

    return (
        <ScreenScrollView>
            {people.length === 0 ? (
                <Placeholder
                    icon="people-outline"
                    title="Find someone"
                    hint="Type at least two letters of a name, department or job title."
                />
            ) : (
                <>
                    <SectionHeader title="Saved contacts" />
                    <RowGroup>
                        {people.map(person => (
                            <PersonRow key={person.id} person={person} />
                        ))}
                    </RowGroup>
                </>
            )}
        </ScreenScrollView>
    );
}

SearchStart.propTypes = {
    personType: PropTypes.string,
};
