import { useSettingsStore } from '../stores/settingsStore';

/** Returns the id of the selected campus, or null before one is chosen. */
export function useSelectedCampusId() {
    return useSettingsStore(settings => settings.campusId);
}
