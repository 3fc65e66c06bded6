import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useReminderSync } from './useReminderSync';
import { useServices } from './useServices';

/** Keeps reminders in step with their events, and opens the event of a tapped notification. */
export function useReminderLifecycle() {
    const navigation = useNavigation();
    const { reminders: reminderService } = useServices();
    useReminderSync();

    useEffect(
        () =>
            reminderService.onNotificationTap(eventId => navigation.navigate('Event', { eventId })),
        [reminderService, navigation],
    );
}
