import { useEffect } from 'react';

import { useCampuses } from './useCampuses';
import { useSettings } from './useSettings';

/** Selects the first campus after an offline first launch, or when the selected one is removed. */
export function useDefaultCampus() {
    const { campusId, updateSettings } = useSettings();
    const { data: campuses } = useCampuses();

    useEffect(() => {
        if (campuses?.length > 0 && !campuses.some(campus => campus.id === campusId)) {
            updateSettings({ campusId: campuses[0].id });
        }
    }, [campuses, campusId, updateSettings]);
}
