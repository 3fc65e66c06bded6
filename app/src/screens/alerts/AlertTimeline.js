import PropTypes from 'prop-types';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useCampusTimeZone } from '../../hooks/useCampusTimeZone';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { getEndLabel } from '../../lib/alertLabels';
import { getAlertEndTime } from '../../lib/alertStatus';
import { formatDateTime } from '../../lib/dateTime';
import { alertPropType } from './alertPropType';

export function AlertTimeline({ alert, isActive }) {
    const selectedCampusId = useSelectedCampusId();
    const timeZone = useCampusTimeZone(alert.campusId ?? selectedCampusId);
    const entries = [
        { label: 'Issued', time: alert.issuedAt },
        isActive &&
            alert.updatedAt !== alert.issuedAt && { label: 'Updated', time: alert.updatedAt },
        isActive && alert.expiresAt && { label: 'Expires', time: alert.expiresAt },
        !isActive && { label: getEndLabel(alert), time: getAlertEndTime(alert) },
    ].filter(Boolean);

    return (
        <RowGroup>
            {entries.map(({ label, time }) => (
                <ListRow key={label} title={label} value={formatDateTime(time, timeZone)} />
            ))}
        </RowGroup>
    );
}

AlertTimeline.propTypes = {
    alert: alertPropType.isRequired,
    isActive: PropTypes.bool.isRequired,
};
