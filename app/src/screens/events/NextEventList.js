import PropTypes from 'prop-types';

import { Placeholder } from '../../components/Placeholder';
import { RowGroup } from '../../components/RowGroup';
import { useCampuses } from '../../hooks/useCampuses';
import { getCampusTimeZone } from '../../lib/campuses';
import { formatEventDay } from '../../lib/events';
import { eventPropType } from './eventPropType';
import { EventRow } from './EventRow';

export function NextEventList({ events, currentTime }) {
    const { data: campuses } = useCampuses();
    if (events.length === 0) {
        return (
            <Placeholder
                isCompact
                icon="ticket-outline"
                title="No upcoming events"
                hint="Other campuses may have some."
            />
        );
    }

    return (
        <RowGroup>
            {events.map(event => {
                const timeZone = getCampusTimeZone(campuses, event.campusId);
                return (
                    <EventRow
                        key={event.id}
                        event={event}
                        timeZone={timeZone}
                        currentTime={currentTime}
                        context={formatEventDay(event, timeZone, currentTime)}
                    />
                );
            })}
        </RowGroup>
    );
}

NextEventList.propTypes = {
    events: PropTypes.arrayOf(eventPropType).isRequired,
    currentTime: PropTypes.number.isRequired,
};
