import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { ListRow } from '../../components/ListRow';
import { useCampusLabel } from '../../hooks/useCampusLabel';
import { getEndLabel, SEVERITY_LABELS } from '../../lib/alertLabels';
import { getAlertEndTime, getAlertStatus } from '../../lib/alertStatus';
import { formatRelativeAge } from '../../lib/relativeAge';
import { joinDetails } from '../../lib/text';
import { alertPropType } from './alertPropType';
import { SEVERITY_STYLES } from './severityStyles';

export function AlertRow({ alert, currentTime }) {
    const navigation = useNavigation();
    const getCampusLabel = useCampusLabel();
    const isActive = getAlertStatus(alert, currentTime) === 'active';
    const { icon, tone } = SEVERITY_STYLES[alert.severity];
    const scope = joinDetails([SEVERITY_LABELS[alert.severity], getCampusLabel(alert.campusId)]);
    const timing = isActive
        ? `Issued ${formatRelativeAge(alert.issuedAt, currentTime)}`
        : `${getEndLabel(alert)} ${formatRelativeAge(getAlertEndTime(alert), currentTime)}`;

    return (
        <ListRow
            title={alert.title}
            subtitle={`${scope}\n${timing}`}
            icon={icon}
            tone={isActive ? tone : 'neutral'}
            onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
        />
    );
}

AlertRow.propTypes = {
    alert: alertPropType.isRequired,
    currentTime: PropTypes.number.isRequired,
};
