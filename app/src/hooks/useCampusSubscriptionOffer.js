import { useToast } from '../components/ToastProvider';
import { hasCampusEntry, subscribeToAdvisories } from '../lib/alertSubscriptions';
import { useSettingsStore } from '../stores/settingsStore';
import { useAlertCategories } from './useAlertCategories';

/** Returns a function that offers the advisories of a campus that the user has just chosen. */
export function useCampusSubscriptionOffer() {
    const showToast = useToast();
    const { data: categories } = useAlertCategories();

    function subscribe(campus) {
        const { subscriptions, updateSettings } = useSettingsStore.getState();
        updateSettings({
            subscriptions: subscribeToAdvisories(subscriptions, campus.id, categories),
        });
        showToast(`You'll get advisories for ${campus.name}`);
    }

    return campus => {
        const { subscriptions } = useSettingsStore.getState();
        // While subscriptions is null, useDefaultSubscriptions subscribes to this campus.
        if (!categories || !subscriptions || hasCampusEntry(subscriptions, campus.id)) return;
        showToast(`Get advisories for ${campus.name} too?`, {
            actionLabel: 'Subscribe',
            onActionPress: () => subscribe(campus),
        });
    };
}
