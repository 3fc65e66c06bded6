import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getEndLabel } from '../../lib/alertLabels';
import { getAlertStatus } from '../../lib/alertStatus';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { EmergencyCallButton } from '../emergency/EmergencyCallButton';
import { AlertHeader } from './AlertHeader';
import { alertPropType } from './alertPropType';
import { AlertTimeline } from './AlertTimeline';

export function AlertDetail({ alert, currentTime }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const isActive = getAlertStatus(alert, currentTime) === 'active';

    return (
        <>
            <AlertHeader alert={alert} isActive={isActive} currentTime={currentTime} />
            {alert.cancellationMessage ? (
                <Card style={[styles.card, { backgroundColor: colors.successTint }]}>
                    <AppText variant="cardTitle" color="success">
                        {getEndLabel(alert)}
                    </AppText>
                    <AppText selectable style={styles.message}>
                        {alert.cancellationMessage}
                    </AppText>
                </Card>
            ) : null}
            {alert.body ? (
                <Card style={styles.card}>
                    {!isActive && <AppText variant="label">Original message</AppText>}
                    <AppText selectable style={styles.message}>
                        {alert.body}
                    </AppText>
                </Card>
            ) : null}
            {isActive && alert.severity === 'emergency' && (
                <>
                    <EmergencyCallButton />
                    <RowGroup>
                        <ListRow
                            icon="checkmark-circle-outline"
                            title="Emergency checklist"
                            onPress={() => navigation.push('Emergency', { tab: 'checklist' })}
                        />
                        <ListRow
                            icon="call-outline"
                            title="Emergency contacts"
                            onPress={() => navigation.push('Emergency', { tab: 'contacts' })}
                        />
                    </RowGroup>
                </>
            )}
            <AlertTimeline alert={alert} isActive={isActive} />
        </>
    );
}

AlertDetail.propTypes = {
    alert: alertPropType.isRequired,
    currentTime: PropTypes.number.isRequired,
};

const styles = StyleSheet.create({
    card: { gap: spacing.xs },
    message: { fontSize: 17, lineHeight: 25 },
});
