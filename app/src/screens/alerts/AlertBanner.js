import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAlerts } from '../../hooks/useAlerts';
import { useCampusLabel } from '../../hooks/useCampusLabel';
import { SEVERITY_LABELS } from '../../lib/alertLabels';
import { selectBannerAlerts } from '../../lib/alertRanking';
import { formatRelativeAge } from '../../lib/relativeAge';
import { joinDetails } from '../../lib/text';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { SEVERITY_STYLES } from './severityStyles';

export function AlertBanner({ campusId }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const getCampusLabel = useCampusLabel();
    const { activeAlerts, currentTime } = useAlerts();
    const [alert, ...otherAlerts] = selectBannerAlerts(activeAlerts, campusId);
    if (!alert) return null;

    const { icon, fill, onFill } = SEVERITY_STYLES[alert.severity];
    const age = formatRelativeAge(alert.issuedAt, currentTime);
    return (
        <View testID="alert-banner" style={[styles.banner, { backgroundColor: colors[fill] }]}>
            <Touchable
                onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
                style={styles.alert}
            >
                <Icon name={icon} size={26} color={onFill} />
                <View style={styles.text}>
                    <AppText variant="label" color={onFill}>
                        {joinDetails([SEVERITY_LABELS[alert.severity], age])}
                    </AppText>
                    <AppText variant="cardTitle" color={onFill}>
                        {alert.title}
                    </AppText>
                    <AppText variant="secondary" color={onFill}>
                        {getCampusLabel(alert.campusId)}
                    </AppText>
                </View>
                <Icon name="chevron-forward" color={onFill} />
            </Touchable>
            {otherAlerts.length > 0 && (
                <Touchable
                    onPress={() => navigation.navigate('Emergency', { tab: 'alerts' })}
                    style={[styles.otherAlerts, { borderTopColor: colors[onFill] }]}
                >
                    <AppText variant="bodyStrong" color={onFill}>
                        {`+${otherAlerts.length} more`}
                    </AppText>
                    <Icon name="chevron-forward" color={onFill} />
                </Touchable>
            )}
        </View>
    );
}

AlertBanner.propTypes = {
    campusId: PropTypes.string,
};

const styles = StyleSheet.create({
    banner: { paddingHorizontal: spacing.lg, borderRadius: radii.card },
    alert: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    text: { flex: 1 },
    otherAlerts: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: MIN_TOUCH_SIZE,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
});
