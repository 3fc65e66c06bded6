import { useState } from 'react';
import { useMapPreferences } from './useMapPreferences';

/** `acceptStairs` overrides the saved choice for this screen only. */
export function useStepFreeChoice() {
    const preferences = useMapPreferences();
    const [areStairsAccepted, setAreStairsAccepted] = useState(false);
    const isStepFree = preferences.isStepFree && !areStairsAccepted;

    function toggleStepFree() {
        setAreStairsAccepted(false);
        preferences.updateMapPreferences({ isStepFree: !isStepFree });
    }

    return { isStepFree, toggleStepFree, acceptStairs: () => setAreStairsAccepted(true) };
}
