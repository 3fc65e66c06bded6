import { useSettingsStore } from '../stores/settingsStore';

/** Returns the user's settings and `updateSettings(changes)`. */
export function useSettings() {
    return useSettingsStore();
}
