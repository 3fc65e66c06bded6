import { useMapPreferenceStore } from '../stores/mapPreferenceStore';

export function useMapPreferences() {
    return useMapPreferenceStore();
}
