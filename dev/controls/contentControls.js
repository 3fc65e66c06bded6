function tapFirstReminder({ services }) {
    const [notification] = services.reminders.listNotifications();
    if (!notification) {
        return 'No reminder is scheduled.';
    }
    services.reminders.tapNotification(notification.eventId);
    return `Tapped "${notification.title}".`;
}

export const contentControls = [
    {
        label: 'Deny reminder notifications',
        isPreviewOnly: true,
        run: ({ services }) => services.reminders.setPermitted(false),
    },
    {
        label: 'Allow reminder notifications',
        isPreviewOnly: true,
        run: ({ services }) => services.reminders.setPermitted(true),
    },
    { label: 'Tap a reminder notification', isPreviewOnly: true, run: tapFirstReminder },
];
