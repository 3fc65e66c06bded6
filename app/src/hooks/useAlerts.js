import { buildAlertListQuery } from '../api/alertQueries';
import { selectActiveAlerts } from '../lib/alertStatus';
import { mergePushedAlerts } from '../lib/pushedAlerts';
import { useReceivedPushStore } from '../stores/receivedPushStore';
import { useAlertClock } from './useAlertClock';
import { useApiClient } from './useApiClient';
import { useScreenQuery } from './useScreenQuery';

/** Returns the alerts known from the server's list and from notifications. */
export function useAlerts({ refetchInterval } = {}) {
    const query = useScreenQuery({ ...buildAlertListQuery(useApiClient()), refetchInterval });
    const receivedPushes = useReceivedPushStore(state => state.receivedPushes);
    const alerts = mergePushedAlerts(query.data ?? [], query.dataUpdatedAt, receivedPushes);
    const currentTime = useAlertClock(alerts);
    return { query, alerts, activeAlerts: selectActiveAlerts(alerts, currentTime), currentTime };
}
