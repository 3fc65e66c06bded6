import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCampusTimeZone } from '../../hooks/useCampusTimeZone';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDistanceUnits } from '../../hooks/useDistanceUnits';
import { formatTime, MINUTE_MS } from '../../lib/dateTime';
import { formatDistance } from '../../lib/distance';
import { joinDetails } from '../../lib/text';
import { formatWalkingMinutes, getWalkingMinutes } from '../../lib/walkingTime';
import { spacing } from '../../theme/tokens';

/** The time and distance that are left, with `children` beside them. */
export function RouteSummary({
    walkingRoute,
    remainingM = walkingRoute.distanceM,
    campusId,
    children,
}) {
    const distanceUnits = useDistanceUnits();
    const timeZone = useCampusTimeZone(campusId);
    const minutes = getWalkingMinutes(walkingRoute, remainingM);
    const arrivalTime = useCurrentTime() + minutes * MINUTE_MS;

    return (
        <View style={styles.row}>
            <View accessible style={styles.text}>
                <AppText variant="title">{formatWalkingMinutes(minutes)}</AppText>
                <AppText color="textSecondary">
                    {joinDetails([
                        formatDistance(remainingM, distanceUnits),
                        `arrive ${formatTime(arrivalTime, timeZone)}`,
                    ])}
                </AppText>
            </View>
            {children}
        </View>
    );
}

RouteSummary.propTypes = {
    walkingRoute: PropTypes.shape({
        distanceM: PropTypes.number.isRequired,
        durationS: PropTypes.number,
    }).isRequired,
    remainingM: PropTypes.number,
    campusId: PropTypes.string,
    children: PropTypes.node,
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
});
