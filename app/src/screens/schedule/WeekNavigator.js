import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TextLink } from '../../components/TextLink';
import { Touchable } from '../../components/Touchable';
import { formatDateKeyRange, listWeekDateKeys, shiftDateKey } from '../../lib/calendarDates';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { termPropType } from './propTypes';

function WeekArrow({ icon, disabled, ...touchableProps }) {
    return (
        <Touchable disabled={disabled} style={styles.arrow} {...touchableProps}>
            <Icon name={icon} size={22} color={disabled ? 'border' : 'text'} />
        </Touchable>
    );
}

WeekArrow.propTypes = {
    icon: PropTypes.string.isRequired,
    disabled: PropTypes.bool.isRequired,
};

/** The displayed date range with arrows. It offers "Today" when todayKey is given. */
export function WeekNavigator({ term, dateKey, displayedDateKeys, todayKey, onDateChange }) {
    const weekDateKeys = listWeekDateKeys(dateKey);

    return (
        <View style={styles.navigator}>
            <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.range}>
                {formatDateKeyRange(displayedDateKeys[0], displayedDateKeys.at(-1))}
            </AppText>
            {todayKey && (
                <TextLink role="button" label="Today" onPress={() => onDateChange(todayKey)} />
            )}
            <WeekArrow
                icon="chevron-back"
                aria-label="Previous week"
                disabled={weekDateKeys[0] <= term.startDate}
                onPress={() => onDateChange(shiftDateKey(dateKey, -7))}
            />
            <WeekArrow
                icon="chevron-forward"
                aria-label="Next week"
                disabled={weekDateKeys.at(-1) >= term.endDate}
                onPress={() => onDateChange(shiftDateKey(dateKey, 7))}
            />
        </View>
    );
}

WeekNavigator.propTypes = {
    term: termPropType.isRequired,
    dateKey: PropTypes.string.isRequired,
    displayedDateKeys: PropTypes.arrayOf(PropTypes.string).isRequired,
    todayKey: PropTypes.string,
    onDateChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    navigator: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingTop: spacing.xs,
    },
    range: { flex: 1 },
    arrow: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
