import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { TextLink } from '../../components/TextLink';
import { useReminder, useReminderActions } from '../../hooks/useReminders';
import { formatLeadTime, hasLeadTimePassed, REMINDER_LEAD_MINUTES } from '../../lib/reminders';
import { eventPropType } from './eventPropType';

export function ReminderControls({ event, currentTime }) {
    const reminder = useReminder(event.id);
    const { addReminder, removeReminder } = useReminderActions();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const hasPassed = minutesBefore => hasLeadTimePassed(event, minutesBefore, currentTime);

    function selectLeadTime(minutesBefore) {
        setIsSheetVisible(false);
        addReminder(event, minutesBefore);
    }

    function renderControl() {
        if (reminder) {
            return (
                <RowGroup>
                    <ListRow
                        icon="notifications"
                        tone="success"
                        title="Reminder set"
                        subtitle={`${formatLeadTime(reminder.minutesBefore)} before · tap to change`}
                        onPress={() => setIsSheetVisible(true)}
                        action={
                            <TextLink
                                role="button"
                                label="Remove"
                                aria-label="Remove reminder"
                                color="error"
                                onPress={() => removeReminder(reminder)}
                            />
                        }
                    />
                </RowGroup>
            );
        }
        if (REMINDER_LEAD_MINUTES.every(hasPassed)) {
            return (
                <Notice
                    icon="notifications-off-outline"
                    message="It's too late to add a reminder."
                />
            );
        }
        return (
            <Button
                icon="notifications-outline"
                label="Add reminder"
                onPress={() => setIsSheetVisible(true)}
            />
        );
    }

    return (
        <>
            {renderControl()}
            <ModalSheet
                title="Remind me"
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
            >
                <RowGroup role="radiogroup" aria-label="Reminder time">
                    {REMINDER_LEAD_MINUTES.map(minutesBefore => (
                        <RadioRow
                            key={minutesBefore}
                            title={`${formatLeadTime(minutesBefore)} before`}
                            subtitle={hasPassed(minutesBefore) && 'This time has passed'}
                            disabled={hasPassed(minutesBefore)}
                            isSelected={reminder?.minutesBefore === minutesBefore}
                            onPress={() => selectLeadTime(minutesBefore)}
                        />
                    ))}
                </RowGroup>
            </ModalSheet>
        </>
    );
}

ReminderControls.propTypes = {
    event: eventPropType.isRequired,
    currentTime: PropTypes.number.isRequired,
};
