import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { describeMeeting, formatRoom } from '../../lib/classSessionText';
import { fontFamilies, radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { getCourseColors } from './courseColors';
import { meetingPropType } from './propTypes';

const LINE_HEIGHT = 13;
const VERTICAL_PADDING = 3;
const MAX_TITLE_LINE_COUNT = 3;

/**
 * A meeting in the week grid. Its height encodes its duration, so its text does not scale with
 * the system font size; the day view and the class list below the grid do.
 */
export function MeetingBlock({ meeting, top, height, laneIndex, laneCount, onPress }) {
    const { classSession, isCancelled } = meeting;
    const { tint, text } = getCourseColors(useAppTheme().colors, meeting);
    const textProps = { color: text, allowFontScaling: false, numberOfLines: 1 };
    const isFullWidth = laneCount === 1;
    // The course code and the room take one line each.
    const spareLineCount = Math.floor((height - 2 * VERTICAL_PADDING) / LINE_HEIGHT) - 2;
    const room = formatRoom(classSession.buildingCode, classSession.room);
    const frame = {
        top,
        height,
        left: `${(100 * laneIndex) / laneCount}%`,
        width: `${100 / laneCount}%`,
    };

    return (
        <Touchable
            aria-label={describeMeeting(meeting)}
            onPress={onPress}
            style={[styles.frame, frame]}
        >
            <View style={[styles.block, { backgroundColor: tint, borderLeftColor: text }]}>
                <AppText
                    {...textProps}
                    numberOfLines={isFullWidth ? 1 : MAX_TITLE_LINE_COUNT}
                    style={[styles.text, styles.code, isCancelled && styles.cancelled]}
                >
                    {classSession.courseCode}
                </AppText>
                {isFullWidth && spareLineCount > 0 && (
                    <AppText
                        {...textProps}
                        numberOfLines={Math.min(spareLineCount, MAX_TITLE_LINE_COUNT)}
                        style={styles.text}
                    >
                        {classSession.title}
                    </AppText>
                )}
                {isFullWidth && spareLineCount >= 0 && (
                    <AppText {...textProps} style={[styles.text, styles.room]}>
                        {isCancelled ? 'Cancelled' : room}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
}

MeetingBlock.propTypes = {
    meeting: meetingPropType.isRequired,
    top: PropTypes.number.isRequired,
    height: PropTypes.number.isRequired,
    laneIndex: PropTypes.number.isRequired,
    laneCount: PropTypes.number.isRequired,
    onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    frame: { position: 'absolute', paddingHorizontal: 1 },
    block: {
        flex: 1,
        paddingLeft: 3,
        paddingVertical: VERTICAL_PADDING,
        borderLeftWidth: 2,
        borderRadius: radii.sm - 2,
        overflow: 'hidden',
    },
    text: { fontSize: 11, lineHeight: LINE_HEIGHT },
    code: { fontFamily: fontFamilies.bold },
    cancelled: { textDecorationLine: 'line-through' },
    room: { marginTop: 'auto', fontFamily: fontFamilies.semiBold },
});
