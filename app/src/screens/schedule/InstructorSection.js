import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useContactActions } from '../../hooks/useContactActions';
import { formatRoom } from '../../lib/classSessionText';
import { joinDetails } from '../../lib/text';
import { personPropType } from '../directory/propTypes';

function InstructorRows({ instructor, onOfficePress }) {
    const { callPhone, sendEmail } = useContactActions();
    const { name, email, phone, officeBuildingId } = instructor;
    const office = formatRoom(instructor.officeBuildingName, instructor.officeRoom);

    return (
        <>
            <ListRow
                isFlush
                leading={<Avatar name={name} size={40} />}
                title={name}
                subtitle={joinDetails([instructor.title, instructor.department])}
            />
            {email && (
                <ListRow
                    isFlush
                    icon="mail-outline"
                    title="Email"
                    subtitle={email}
                    onPress={() => sendEmail(email)}
                />
            )}
            {phone && (
                <ListRow
                    isFlush
                    icon="call-outline"
                    title="Call"
                    subtitle={phone}
                    onPress={() => callPhone(phone)}
                />
            )}
            {office !== '' && (
                <ListRow
                    isFlush
                    icon="business-outline"
                    title="Office"
                    subtitle={office}
                    onPress={officeBuildingId ? () => onOfficePress(officeBuildingId) : undefined}
                />
            )}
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
