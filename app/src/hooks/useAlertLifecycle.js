import { selectBannerAlerts } from '../lib/alertRanking';
import { useAlertAnnouncements } from './useAlertAnnouncements';
import { useAlerts } from './useAlerts';
import { useDefaultSubscriptions } from './useDefaultSubscriptions';
import { useDeviceSync } from './useDeviceSync';
import { useEmergencyContentRefresh } from './useEmergencyContentRefresh';
import { usePushMessages } from './usePushMessages';
import { useSelectedCampusId } from './useSelectedCampusId';

// Polling keeps the banner working on a device that receives no push.
const POLL_INTERVAL_MS = 30_000;

/** The alert work that runs on every screen. Mounted once, when the navigator is ready. */
export function useAlertLifecycle() {
    const campusId = useSelectedCampusId();
    const { query, activeAlerts } = useAlerts({ refetchInterval: POLL_INTERVAL_MS });
    useAlertAnnouncements(selectBannerAlerts(activeAlerts, campusId));
    usePushMessages(query.dataUpdatedAt);
    useDefaultSubscriptions();
    useDeviceSync();
    useEmergencyContentRefresh();
}
