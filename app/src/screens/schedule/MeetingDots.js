import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../theme/useAppTheme';
import { getCourseColors } from './courseColors';
import { meetingPropType } from './propTypes';

const DOT_SIZE = 5;
const MAX_DOT_COUNT = 4;

/** One dot in its course's color for each of a day's meetings. */
export function MeetingDots({ meetings }) {
    const { colors } = useAppTheme();

    return (
        <View style={styles.dots}>
            {meetings.slice(0, MAX_DOT_COUNT).map(meeting => (
                <View
                    key={meeting.classSession.id}
                    style={[styles.dot, { backgroundColor: getCourseColors(colors, meeting).text }]}
                />
            ))}
        </View>
    );
}

MeetingDots.propTypes = {
    meetings: PropTypes.arrayOf(meetingPropType).isRequired,
};

const styles = StyleSheet.create({
    dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE, marginVertical: 2 },
    dot: { width: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
