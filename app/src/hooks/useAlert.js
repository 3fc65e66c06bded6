import { buildAlertQuery } from '../api/alertQueries';
import { selectLatestVersions } from '../lib/pushedAlerts';
import { useAlerts } from './useAlerts';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

/** Returns the latest known version of an alert: from its own query, the list or its push. */
export function useAlert(alertId) {
    const query = useScreenQuery(buildAlertQuery(useApiClient(), alertId));
    const { alerts, currentTime } = useAlerts();
    const versions = [query.data, ...alerts].filter(alert => alert?.id === alertId);
    const [alert] = selectLatestVersions(versions);
    return { query, alert, currentTime };
}
