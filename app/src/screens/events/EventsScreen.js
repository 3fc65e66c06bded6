import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import { Placeholder } from '../../components/Placeholder';
import { QueryList } from '../../components/QueryList';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useCampuses } from '../../hooks/useCampuses';
import { useEvents } from '../../hooks/useEvents';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { getCampusTimeZone, sortSelectedCampusFirst } from '../../lib/campuses';
import { buildEventRows } from '../../lib/events';
import { findById } from '../../lib/findById';
import { spacing } from '../../theme/tokens';
import { EventRow } from './EventRow';

export function EventsScreen() {
    const { data: campuses = [] } = useCampuses();
    const selectedCampusId = useSelectedCampusId();
    const [campusId, setCampusId] = useState(selectedCampusId);
    const { query, events, currentTime } = useEvents(campusId);
    const getTimeZone = eventCampusId => getCampusTimeZone(campuses, eventCampusId);
    const campusOptions = sortSelectedCampusFirst(campuses, selectedCampusId).map(campus => ({
        value: campus.id,
        label: campus.name,
    }));

    function renderRow({ item: row, index }) {
        if (row.type === 'heading') {
            return (
                <SectionHeader
                    title={row.title}
                    style={[styles.heading, index > 0 && styles.laterHeading]}
                />
            );
        }
        return (
            <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
                <EventRow
                    event={row.event}
                    timeZone={getTimeZone(row.event.campusId)}
                    currentTime={currentTime}
                    context={campusId ? null : findById(campuses, row.event.campusId)?.name}
                />
            </RowGroupItem>
        );
    }

    return (
        <Screen title="Events">
            {campuses.length > 1 && (
                <ChipRow
                    aria-label="Campus"
                    options={[{ value: null, label: 'All' }, ...campusOptions]}
                    value={campusId}
                    onChange={setCampusId}
                />
            )}
            <QueryList
                key={campusId}
                query={query}
                subject="events"
                items={buildEventRows(events, getTimeZone, currentTime)}
                keyExtractor={row => row.key}
                getItemType={row => row.type}
                renderItem={renderRow}
                empty={
                    <Placeholder
                        icon="ticket-outline"
                        title="No upcoming events"
                        hint="Nothing is scheduled right now. Check again soon."
                        actionLabel={campusId ? 'Show all campuses' : undefined}
                        onActionPress={() => setCampusId(null)}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: spacing.xs, marginBottom: spacing.md },
    laterHeading: { marginTop: spacing.xl },
});
