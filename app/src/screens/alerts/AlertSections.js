import PropTypes from 'prop-types';

import { Placeholder } from '../../components/Placeholder';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useStagedItems } from '../../components/useStagedItems';
import { useSelectedCampusId } from '../../hooks/useSelectedCampusId';
import { rankAlerts } from '../../lib/alertRanking';
import { selectActiveAlerts, selectAlertHistory } from '../../lib/alertStatus';
import { alertPropType } from './alertPropType';
import { AlertRow } from './AlertRow';

const INITIAL_ROW_COUNT = 6;

const NO_ACTIVE_ALERTS = {
    icon: 'shield-checkmark-outline',
    tone: 'success',
    title: 'No active alerts',
};
const NO_SAVED_ALERTS = {
    icon: 'help-circle-outline',
    tone: 'neutral',
    title: 'None when last checked',
    hint: 'There may be newer alerts.',
};
const NO_HISTORY = { icon: 'time-outline', tone: 'neutral', title: 'Nothing in the last 30 days' };

/** The active alerts and the history. isStale is true when the last refresh failed. */
export function AlertSections({ alerts, currentTime, isStale }) {
    const campusId = useSelectedCampusId();
    const activeAlerts = useStagedItems(
        rankAlerts(selectActiveAlerts(alerts, currentTime), campusId),
        INITIAL_ROW_COUNT,
    );
    const pastAlerts = useStagedItems(selectAlertHistory(alerts, currentTime), INITIAL_ROW_COUNT);

    function renderRows(sectionAlerts, testID, placeholderProps) {
        if (sectionAlerts.length === 0) return <Placeholder isCompact {...placeholderProps} />;
        return (
            <RowGroup testID={testID}>
                {sectionAlerts.map(alert => (
                    <AlertRow key={alert.id} alert={alert} currentTime={currentTime} />
                ))}
            </RowGroup>
        );
    }

    return (
        <>
            <SectionHeader title="Active" />
            {renderRows(
                activeAlerts,
                'active-alerts',
                isStale ? NO_SAVED_ALERTS : NO_ACTIVE_ALERTS,
            )}
            <SectionHeader title="History" />
            {renderRows(pastAlerts, 'alert-history', NO_HISTORY)}
        </>
    );
}

AlertSections.propTypes = {
    alerts: PropTypes.arrayOf(alertPropType).isRequired,
    currentTime: PropTypes.number.isRequired,
    isStale: PropTypes.bool.isRequired,
};
