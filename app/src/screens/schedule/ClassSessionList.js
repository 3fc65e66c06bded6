import PropTypes from 'prop-types';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { hasFixedTime } from '../../lib/classMeetings';
import {
    formatClassLocation,
    formatCourseSection,
    formatMeetingPattern,
} from '../../lib/classSessionText';
import { useAppTheme } from '../../theme/useAppTheme';
import { CourseBar } from './CourseBar';
import { getCourseColors } from './courseColors';
import { classSessionPropType } from './propTypes';

function buildSubtitle(classSession) {
    const meetingLines = hasFixedTime(classSession)
        ? [formatMeetingPattern(classSession), formatClassLocation(classSession)]
        : [];
    return [formatCourseSection(classSession), ...meetingLines].join('\n');
}

export function ClassSessionList({ title, classSessions, onPress }) {
    const { colors } = useAppTheme();
    if (classSessions.length === 0) {
        return null;
    }

    return (
        <>
            <SectionHeader title={title} />
            <RowGroup>
                {classSessions.map(classSession => {
                    const courseColor = getCourseColors(colors, { classSession }).text;
                    return (
                        <ListRow
                            key={classSession.id}
                            title={classSession.title}
                            subtitle={buildSubtitle(classSession)}
                            leading={<CourseBar color={courseColor} />}
                            onPress={() => onPress(classSession)}
                        />
                    );
                })}
            </RowGroup>
        </>
    );
}

ClassSessionList.propTypes = {
    title: PropTypes.string.isRequired,
    classSessions: PropTypes.arrayOf(classSessionPropType).isRequired,
    onPress: PropTypes.func.isRequired,
};
