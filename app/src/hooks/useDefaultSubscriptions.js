import { useEffect } from 'react';

import { subscribeToAdvisories } from '../lib/alertSubscriptions';
import { useSettingsStore } from '../stores/settingsStore';
import { useAlertCategories } from './useAlertCategories';

/** Subscribes a fresh install to the advisory categories of its campus. */
export function useDefaultSubscriptions() {
    const { campusId, hasCompletedOnboarding, subscriptions, updateSettings } = useSettingsStore();
    const { data: categories } = useAlertCategories();
    const needsDefaults = hasCompletedOnboarding && campusId !== null && subscriptions === null;

    useEffect(() => {
        if (needsDefaults && categories) {
            updateSettings({ subscriptions: subscribeToAdvisories([], campusId, categories) });
        }
    }, [needsDefaults, campusId, categories, updateSettings]);
}
