import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useReminder } from '../../hooks/useReminders';
import { formatEventContinuation, getEventTimeLines } from '../../lib/events';
import { joinDetails } from '../../lib/text';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { eventPropType } from './eventPropType';

/** `context` precedes the location: the day on Home, the campus in the list of all campuses. */
export function EventRow({ event, timeZone, currentTime, context }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const hasReminder = useReminder(event.id) !== undefined;
    const [time, period] = getEventTimeLines(event, timeZone, currentTime);
    const timing = joinDetails([context, formatEventContinuation(event, timeZone)]);
    const subtitle = [timing, event.location].filter(Boolean).join('\n');

    return (
        <ListRow
            aria-label={[event.title, `${time} ${period}`, subtitle, hasReminder && 'Reminder set']
                .filter(Boolean)
                .join(', ')}
            title={event.title}
            subtitle={subtitle}
            leading={
                <View style={[styles.timeTile, { backgroundColor: colors.accentTint }]}>
                    <AppText
                        variant="cardTitle"
                        color="accentText"
                        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                        style={styles.time}
                    >
                        {time}
                    </AppText>
                    <AppText
                        variant="caption"
                        color="accentText"
                        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                    >
                        {period}
                    </AppText>
                </View>
            }
            trailing={hasReminder && <Icon name="notifications" color="accentText" />}
            onPress={() => navigation.navigate('Event', { eventId: event.id })}
        />
    );
}

EventRow.propTypes = {
    event: eventPropType.isRequired,
    timeZone: PropTypes.string.isRequired,
    currentTime: PropTypes.number.isRequired,
    context: PropTypes.string,
};

const styles = StyleSheet.create({
    timeTile: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 56,
        minHeight: 54,
        padding: spacing.xs,
        borderRadius: radii.md,
    },
    time: { fontSize: 16, lineHeight: 20 },
});
