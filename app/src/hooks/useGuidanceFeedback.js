import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getGuidanceCue } from '../lib/guidanceCues';
import { useDistanceUnits } from './useDistanceUnits';
import { useMapPreferences } from './useMapPreferences';
import { useServices } from './useServices';

/** While mounted, plays each guidance cue once per route, and keeps the screen on until arrival. */
export function useGuidanceFeedback({ guidance, recalculationStatus, destinationName }) {
    const { speech, haptics, keepAwake } = useServices();
    const { isMuted } = useMapPreferences();
    const distanceUnits = useDistanceUnits();
    const playedCueIdsRef = useRef(new Set());
    const { walkingRoute, hasArrived } = guidance;
    const cue = getGuidanceCue(guidance, { recalculationStatus, destinationName, distanceUnits });

    const playCue = useEffectEvent(() => {
        if (!cue || playedCueIdsRef.current.has(cue.id)) {
            return;
        }
        playedCueIdsRef.current.add(cue.id);
        if (cue.haptic === 'success') {
            haptics.notifySuccess();
        } else if (cue.haptic === 'warning') {
            haptics.notifyWarning();
        }
        // A screen reader announces the cue only when the voice does not, or both would speak.
        if (isMuted) {
            AccessibilityInfo.announceForAccessibility(cue.text);
        } else {
            speech.speak(cue.text);
        }
    });

    useEffect(() => playedCueIdsRef.current.clear(), [walkingRoute]);
    useEffect(() => playCue(), [cue?.id, walkingRoute]);

    // Muting and unmounting both cut off the current utterance.
    useEffect(() => (isMuted ? undefined : () => speech.stop()), [speech, isMuted]);

    useEffect(() => {
        if (hasArrived) {
            return undefined;
        }
        keepAwake.activate();
        return () => keepAwake.deactivate();
    }, [keepAwake, hasArrived]);
}
