import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Paragraphs } from '../../components/Paragraphs';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useCampuses } from '../../hooks/useCampuses';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getCampusTimeZone } from '../../lib/campuses';
import { describeEventSchedule, formatEventStatus } from '../../lib/events';
import { findById } from '../../lib/findById';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { DirectionsButton } from '../directions/DirectionsButton';
import { eventPropType } from './eventPropType';
import { ReminderControls } from './ReminderControls';

export function EventSummary({ event }) {
    const { colors } = useAppTheme();
    const currentTime = useCurrentTime();
    const { data: campuses } = useCampuses();
    const timeZone = getCampusTimeZone(campuses, event.campusId);
    const campusName = findById(campuses, event.campusId)?.name;
    const locationTitle = event.location || campusName;
    const { dates, times } = describeEventSchedule(event, timeZone);

    return (
        <>
            <View style={[styles.banner, { backgroundColor: colors.accentTint }]}>
                <Icon name="ticket" size={28} color="accentText" style={styles.bannerIcon} />
                <AppText variant="label" color="accentText">
                    {formatEventStatus(event, timeZone, currentTime)}
                </AppText>
                <AppText role="heading" variant="title" selectable>
                    {event.title}
                </AppText>
            </View>
            <RowGroup>
                <ListRow icon="calendar-outline" title={dates} subtitle={times} />
                {locationTitle && (
                    <ListRow
                        icon="location-outline"
                        title={locationTitle}
                        subtitle={event.location && campusName}
                    />
                )}
            </RowGroup>
            <ReminderControls event={event} currentTime={currentTime} />
            {event.buildingId && (
                <DirectionsButton
                    variant="secondary"
                    destination={{ buildingId: event.buildingId }}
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
    banner: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
    bannerIcon: { marginBottom: spacing.md },
});
