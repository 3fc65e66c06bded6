import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useCampusLabel } from '../../hooks/useCampusLabel';
import { getEndLabel, SEVERITY_LABELS } from '../../lib/alertLabels';
import { formatRelativeAge } from '../../lib/relativeAge';
import { joinDetails } from '../../lib/text';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { alertPropType } from './alertPropType';
import { SEVERITY_STYLES } from './severityStyles';

const ENDED_STYLE = { icon: 'time-outline', fill: 'border', onFill: 'text' };

export function AlertHeader({ alert, isActive, currentTime }) {
    const { colors } = useAppTheme();
    const getCampusLabel = useCampusLabel();
    const { icon, fill, onFill } = isActive ? SEVERITY_STYLES[alert.severity] : ENDED_STYLE;
    const statusLabel = isActive ? 'Active' : getEndLabel(alert);
    const age = formatRelativeAge(alert.issuedAt, currentTime);

    return (
        <View style={[styles.header, { backgroundColor: colors[fill] }]}>
            <View style={styles.status}>
                <Icon name={icon} color={onFill} />
                <AppText variant="label" color={onFill} style={styles.statusLabel}>
                    {joinDetails([SEVERITY_LABELS[alert.severity], statusLabel])}
                </AppText>
            </View>
            <AppText role="heading" aria-level={2} variant="heading" color={onFill} selectable>
                {alert.title}
            </AppText>
            <AppText color={onFill}>{joinDetails([getCampusLabel(alert.campusId), age])}</AppText>
        </View>
    );
}

AlertHeader.propTypes = {
    alert: alertPropType.isRequired,
    isActive: PropTypes.bool.isRequired,
    currentTime: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    header: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    statusLabel: { flex: 1 },
});
