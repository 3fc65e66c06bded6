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
const MIN_ONE_LINE_CODE_WIDTH = 62;
const MIN_TITLE_WIDTH = 56;
const MIN_HORIZONTAL_TEXT_WIDTH = 36;

/** Returns the texts that fit in frame, top to bottom, as { text, lineCount, style }. */
function selectTexts({ classSession, isCancelled }, { width, height }) {
    const { courseCode, title, section, buildingCode, room } = classSession;
    const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / LINE_HEIGHT);
    const codeStyle = [styles.code, isCancelled && styles.cancelled];
    const location = isCancelled ? 'Cancelled' : formatRoom(buildingCode, room);

    if (width < MIN_HORIZONTAL_TEXT_WIDTH) {
        const textLength = height - 2 * VERTICAL_PADDING;
        const rotatedStyle = [
            codeStyle,
            styles.rotated,
            { width: textLength, maxWidth: textLength },
        ];
        return [{ text: courseCode, lineCount: 1, style: rotatedStyle }];
    }
    const isWide = width >= MIN_ONE_LINE_CODE_WIDTH;
    const codeLineCount = isWide ? 1 : 2;
    const hasTitle = width >= MIN_TITLE_WIDTH;
    const locationLineCount = Math.min(hasTitle || isCancelled ? 1 : 2, lineCount - codeLineCount);
    const spareLineCount = lineCount - codeLineCount - locationLineCount;
    const sectionLineCount = isWide && section && spareLineCount >= 3 ? 1 : 0;
    return [
        { text: courseCode, lineCount: codeLineCount, style: codeStyle },
        { text: `Sec ${section}`, lineCount: sectionLineCount },
        {
            text: title,
            lineCount: hasTitle ? spareLineCount - sectionLineCount : 0,
            style: styles.title,
        },
        { text: location, lineCount: locationLineCount, style: styles.location },
    ];
}

/**
 * A meeting in the week grid. Its height encodes its duration, so its text does not scale with
 * the system font size; the day view and the class list below the grid do.
 */
export function MeetingBlock({ meeting, frame, onPress }) {
    const { tint, text: color } = getCourseColors(useAppTheme().colors, meeting);
    const isNarrow = frame.width < MIN_HORIZONTAL_TEXT_WIDTH;
    const texts = selectTexts(meeting, frame).filter(({ lineCount }) => lineCount > 0);

    return (
        <Touchable
            aria-label={describeMeeting(meeting)}
            onPress={onPress}
            style={[styles.frame, frame]}
        >
            <View
                style={[
                    styles.block,
                    isNarrow && styles.narrowBlock,
                    { backgroundColor: tint, borderLeftColor: color },
                ]}
            >
                {texts.map(({ text, lineCount, style }, index) => (
                    <AppText
                        key={index}
                        color={color}
                        allowFontScaling={false}
                        numberOfLines={lineCount}
                        style={[styles.text, style]}
                    >
                        {text}
                    </AppText>
                ))}
            </View>
        </Touchable>
    );
}

MeetingBlock.propTypes = {
    meeting: meetingPropType.isRequired,
    frame: PropTypes.exact({
        top: PropTypes.number.isRequired,
        left: PropTypes.number.isRequired,
        width: PropTypes.number.isRequired,
        height: PropTypes.number.isRequired,
    }).isRequired,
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
    narrowBlock: { alignItems: 'center', justifyContent: 'center', paddingLeft: 0 },
    text: { fontSize: 10.5, lineHeight: LINE_HEIGHT },
    code: { fontFamily: fontFamilies.bold },
    title: { fontFamily: fontFamilies.medium },
    cancelled: { textDecorationLine: 'line-through' },
    rotated: { transform: [{ rotate: '90deg' }] },
    location: { marginTop: 'auto', fontFamily: fontFamilies.semiBold },
});
