import { useNavigation, useRoute } from '@react-navigation/native';

import { DetailSkeleton } from '../../components/DetailSkeleton';
import { Placeholder } from '../../components/Placeholder';
import { QueryScrollView } from '../../components/QueryScrollView';
import { Screen } from '../../components/Screen';
import { useEvent } from '../../hooks/useEvents';
import { EventSummary } from './EventSummary';

export function EventScreen() {
    const navigation = useNavigation();
    const { query, isRemoved } = useEvent(useRoute().params.eventId);

    return (
        <Screen title="Event">
            {isRemoved ? (
                <Placeholder
                    icon="ticket-outline"
                    title="Event unavailable"
                    hint="This event was cancelled or removed."
                    actionLabel="See upcoming events"
                    onActionPress={() => navigation.popTo('Events')}
                />
            ) : (
                <QueryScrollView
                    query={query}
                    subject="this event"
                    skeleton={<DetailSkeleton blockHeight={150} />}
                >
                    {event => <EventSummary event={event} />}
                </QueryScrollView>
            )}
        </Screen>
    );
}
