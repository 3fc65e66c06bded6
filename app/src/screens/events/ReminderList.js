import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { Placeholder } from '../../components/Placeholder';
import { RoundButton } from '../../components/RoundButton';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useCampuses } from '../../hooks/useCampuses';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useReminderActions, useReminders } from '../../hooks/useReminders';
import { getCampusTimeZone } from '../../lib/campuses';
import { describeReminder, isReminderActive, sortReminders } from '../../lib/reminders';

export function ReminderList() {
    const navigation = useNavigation();
    const reminders = useReminders();
    const { removeReminder } = useReminderActions();
    const { data: campuses } = useCampuses();
    const currentTime = useCurrentTime();

    function renderReminder(reminder) {
        const { eventId, event } = reminder;
        const isActive = isReminderActive(reminder, currentTime);
        return (
            <ListRow
                key={eventId}
                icon={isActive ? 'notifications' : 'notifications-off-outline'}
                tone={isActive ? 'accent' : 'neutral'}
                title={event.title}
                subtitle={describeReminder(
                    reminder,
                    getCampusTimeZone(campuses, event.campusId),
                    currentTime,
                )}
                onPress={
                    reminder.isUnavailable
                        ? undefined
                        : () => navigation.navigate('Event', { eventId })
                }
                action={
                    <RoundButton
                        icon="trash-outline"
                        aria-label={`Remove reminder for ${event.title}`}
                        onPress={() => removeReminder(reminder)}
                    />
                }
            />
        );
    }

    return (
        <ScreenScrollView>
            {reminders.length === 0 ? (
                <Placeholder
                    icon="notifications-outline"
                    title="No reminders yet"
                    hint="Open an event and tap Add reminder to keep it here."
                    actionLabel="Browse events"
                    actionIcon="ticket-outline"
                    onActionPress={() => navigation.navigate('Events')}
                />
            ) : (
                <RowGroup>{sortReminders(reminders, currentTime).map(renderReminder)}</RowGroup>
            )}
        </ScreenScrollView>
    );
}
