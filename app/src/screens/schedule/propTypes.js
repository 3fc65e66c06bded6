import PropTypes from 'prop-types';

import { personPropType } from '../directory/propTypes';

export const classSessionPropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    campusId: PropTypes.string.isRequired,
    timezone: PropTypes.string.isRequired,
    courseCode: PropTypes.string.isRequired,
    courseIndex: PropTypes.number.isRequired,
    title: PropTypes.string.isRequired,
    section: PropTypes.string.isRequired,
    days: PropTypes.arrayOf(PropTypes.string).isRequired,
    start: PropTypes.string,
    end: PropTypes.string,
    buildingId: PropTypes.string,
    buildingName: PropTypes.string,
    buildingCode: PropTypes.string,
    room: PropTypes.string.isRequired,
    instructor: personPropType,
    startDate: PropTypes.string.isRequired,
    endDate: PropTypes.string.isRequired,
    cancelledDates: PropTypes.arrayOf(PropTypes.string).isRequired,
});

export const termPropType = PropTypes.shape({
    id: PropTypes.string.isRequired,
    name: PropTypes.string.isRequired,
    startDate: PropTypes.string.isRequired,
    endDate: PropTypes.string.isRequired,
    noClassDates: PropTypes.arrayOf(PropTypes.string).isRequired,
    classSessions: PropTypes.arrayOf(classSessionPropType).isRequired,
});

export const meetingPropType = PropTypes.shape({
    classSession: classSessionPropType.isRequired,
    dateKey: PropTypes.string.isRequired,
    startTime: PropTypes.number.isRequired,
    endTime: PropTypes.number.isRequired,
    isCancelled: PropTypes.bool.isRequired,
});

export const clockPropType = PropTypes.shape({
    currentTime: PropTypes.number.isRequired,
    timeZone: PropTypes.string.isRequired,
    todayKey: PropTypes.string.isRequired,
});

export const hourRangePropType = PropTypes.shape({
    startHour: PropTypes.number.isRequired,
    endHour: PropTypes.number.isRequired,
});
