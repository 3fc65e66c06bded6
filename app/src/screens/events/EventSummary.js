import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AccentFill } from '../../components/AccentFill';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Paragraphs } from '../../components/Paragraphs';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useCampuses } from '../../hooks/useCampuses';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { findCampus, getCampusTimeZone } from '../../lib/campuses';
import { describeEventSchedule, formatEventStatus } from '../../lib/events';
import { radii, spacing } from '../../theme/tokens';
import { eventPropType } from './eventPropType';
import { ReminderControls } from './ReminderControls';

export function EventSummary({ event }) {
    const navigation = useNavigation();
    const currentTime = useCurrentTime();
    const { data: campuses } = useCampuses();
    const timeZone = getCampusTimeZone(campuses, event.campusId);
    const { dates, times } = describeEventSchedule(event, timeZone);

    return (
        <>
            <View style={styles.banner}>
                <AccentFill />
                <AppText variant="label" color="onAccent">
                    {formatEventStatus(event, timeZone, currentTime)}
                </AppText>
                <AppText role="heading" variant="title" color="onAccent" selectable>
                    {event.title}
                </AppText>
            </View>
            <RowGroup>
                <ListRow icon="calendar-outline" title={dates} subtitle={times} />
                <ListRow
                    icon="location-outline"
                    title={event.location}
                    subtitle={findCampus(campuses, event.campusId)?.name}
                />
            </RowGroup>
            <ReminderControls event={event} currentTime={currentTime} />
            {event.buildingId && (
                <Button
                    variant="secondary"
                    icon="navigate"
                    label="Directions"
                    onPress={() =>
                        navigation.navigate('Directions', { buildingId: event.buildingId })
                    }
                />
            )}
            {event.description !== '' && <SectionHeader title="About this event" />}
            <Paragraphs text={event.description} />
        </>
    );
}

EventSummary.propTypes = {
    event: eventPropType.isRequired,
};

const styles = StyleSheet.create({
    banner: {
        justifyContent: 'flex-end',
        gap: spacing.xs,
        minHeight: 132,
        padding: spacing.lg,
        borderRadius: radii.card,
        overflow: 'hidden',
    },
});
