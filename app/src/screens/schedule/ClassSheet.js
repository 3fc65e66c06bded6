import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { useCampuses } from '../../hooks/useCampuses';
import { formatDateKey, formatDateKeyRange } from '../../lib/calendarDates';
import { canGetDirections } from '../../lib/classMeetings';
import {
    formatClassLocation,
    formatCourseSection,
    formatMeetingPattern,
} from '../../lib/classSessionText';
import { findById } from '../../lib/findById';
import { DirectionsButton } from '../directions/DirectionsButton';
import { InstructorSection } from './InstructorSection';
import { classSessionPropType } from './propTypes';

export function ClassSheet({ classSession, cancelledDateKey, onClose }) {
    const navigation = useNavigation();
    const campus = findById(useCampuses().data, classSession.campusId);

    function openOffice(buildingId) {
        onClose();
        navigation.navigate('Building', { buildingId });
    }

    return (
        <ModalSheet isVisible title={classSession.title} onClose={onClose}>
            <AppText variant="bodyStrong" color="textSecondary">
                {formatCourseSection(classSession)}
            </AppText>
            {cancelledDateKey && (
                <Notice
                    tone="error"
                    icon="close-circle-outline"
                    message={`Cancelled on ${formatDateKey(cancelledDateKey, 'EEEE, MMMM d')}`}
                />
            )}
            <View>
                <ListRow
                    isFlush
                    icon="time-outline"
                    title={formatMeetingPattern(classSession)}
                    subtitle={formatDateKeyRange(classSession.startDate, classSession.endDate)}
                />
                <ListRow
                    isFlush
                    icon="location-outline"
                    title={formatClassLocation(classSession)}
                    subtitle={campus?.name}
                />
            </View>
            {canGetDirections(classSession) && (
                <DirectionsButton
                    destination={{ buildingId: classSession.buildingId }}
                    onBeforeNavigate={onClose}
                />
            )}
            <InstructorSection instructor={classSession.instructor} onOfficePress={openOffice} />
        </ModalSheet>
    );
}

ClassSheet.propTypes = {
    classSession: classSessionPropType.isRequired,
    cancelledDateKey: PropTypes.string,
    onClose: PropTypes.func.isRequired,
};
