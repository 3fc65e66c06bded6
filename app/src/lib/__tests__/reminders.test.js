import {
    buildContentTimestamp,
    buildEvent,
    CONTENT_TEST_TIME,
} from '../../../../dev/testing/contentBuilders';
import {
    buildReminder,
    buildUpdatedNotification,
    hasLeadTimePassed,
    sortReminders,
} from '../reminders';

test.each([
    [31, false],
    [30, true],
])(
    'hasLeadTimePassed for 30 minutes is checked %d minutes before the start: %s',
    (minuteCount, expectedResult) => {
        const event = buildEvent({ start: buildContentTimestamp(minuteCount) });

        expect(hasLeadTimePassed(event, 30, CONTENT_TEST_TIME)).toBe(expectedResult);
    },
);

test('buildUpdatedNotification notifies at once when the event moved to within the lead time', () => {
    const reminder = buildReminder(buildEvent({ start: buildContentTimestamp(15) }), 30);

    expect(
        buildUpdatedNotification(reminder, buildContentTimestamp(120), CONTENT_TEST_TIME),
    ).toMatchObject({
        body: 'Rescheduled, starts soon · Student Union',
        time: CONTENT_TEST_TIME + 5000,
    });
});

test('buildUpdatedNotification does not repeat a delivered reminder when start is unchanged', () => {
    const reminder = buildReminder(buildEvent({ start: buildContentTimestamp(15) }), 30);

    expect(
        buildUpdatedNotification(reminder, buildContentTimestamp(15), CONTENT_TEST_TIME),
    ).toBeNull();
});

test('sortReminders orders upcoming events by start, ahead of ended ones', () => {
    const reminders = Object.entries({ ended: -120, later: 240, sooner: 60 }).map(
        ([id, minuteCount]) =>
            buildReminder(
                buildEvent({
                    id,
                    start: buildContentTimestamp(minuteCount),
                    end: buildContentTimestamp(minuteCount + 30),
                }),
                10,
            ),
    );

    expect(sortReminders(reminders, CONTENT_TEST_TIME).map(({ eventId }) => eventId)).toEqual([
        'sooner',
        'later',
        'ended',
    ]);
});
