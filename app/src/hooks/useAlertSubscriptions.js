import { setCategorySubscription } from '../lib/alertSubscriptions';
import { useSettingsStore } from '../stores/settingsStore';

export function useAlertSubscriptions() {
    const subscriptions = useSettingsStore(state => state.subscriptions) ?? [];
    const updateSettings = useSettingsStore(state => state.updateSettings);

    function setSubscribed(campusId, categoryId, isEnabled) {
        updateSettings({
            subscriptions: setCategorySubscription(subscriptions, campusId, categoryId, isEnabled),
        });
    }

    return { subscriptions, setSubscribed };
}
