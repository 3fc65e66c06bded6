import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { joinDetails } from '../../lib/text';
import { personPropType } from '../directory/propTypes';
import { useContactMethods } from '../directory/useContactMethods';

function InstructorRows({ instructor, onOfficePress }) {
    const contactMethods = useContactMethods(instructor, onOfficePress);
    const { name, title, department } = instructor;

    return (
        <>
            <ListRow
                isFlush
                leading={<Avatar name={name} size={40} />}
                title={name}
                subtitle={joinDetails([title, department])}
            />
            {contactMethods.map(({ label, icon, value, onPress }) => (
                <ListRow
                    key={label}
                    isFlush
                    icon={icon}
                    title={label}
                    subtitle={value}
                    onPress={onPress}
                />
            ))}
        </>
    );
}

InstructorRows.propTypes = {
    instructor: personPropType.isRequired,
    onOfficePress: PropTypes.func.isRequired,
};

export function InstructorSection({ instructor, onOfficePress }) {
    return (
        <View>
            <SectionHeader title="Instructor" />
            {instructor ? (
                <InstructorRows instructor={instructor} onOfficePress={onOfficePress} />
            ) : (
                <ListRow isFlush icon="person-outline" tone="neutral" title="To be announced" />
            )}
        </View>
    );
}

InstructorSection.propTypes = {
    instructor: personPropType,
    onOfficePress: PropTypes.func.isRequired,
};
