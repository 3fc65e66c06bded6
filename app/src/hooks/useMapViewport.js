import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getViewport } from '../lib/mapCamera';

const MOVE_DURATION_MS = 500;

// A following camera moves for as long as one fix lasts, so its motion is continuous.
const FOLLOW_DURATION_MS = 1000;
const VIEWPORT_THROTTLE_MS = 200;

/**
 * Returns `targetViewport`, where the map should move to show `camera`, and `visibleViewport`,
 * where it last reported being. After a gesture, only a new `camera` moves the map again.
 */
export function useMapViewport({ camera, size, insets: { top, bottom }, onGesture }) {
    const isMotionReduced = useReducedMotion();
    const [reportedViewport, setReportedViewport] = useState(null);
    const [frozenTarget, setFrozenTarget] = useState(null);
    const latestViewportRef = useRef(null);
    const timeoutRef = useRef(null);

    const cameraViewport = useMemo(() => {
        const isLinear = Boolean(camera.isFollowing);
        const durationMs = isLinear ? FOLLOW_DURATION_MS : MOVE_DURATION_MS;
        return {
            ...getViewport(camera, size, { top, bottom }),
            durationMs: isMotionReduced ? 0 : durationMs,
            isLinear,
        };
    }, [camera, size, top, bottom, isMotionReduced]);
    const isFrozen = frozenTarget?.camera === camera;
    const targetViewport = isFrozen ? frozenTarget.viewport : cameraViewport;

    const handleViewportChange = useCallback(
        viewport => {
            if (viewport.isGesture && !isFrozen) {
                setFrozenTarget({ camera, viewport: targetViewport });
                onGesture?.();
            }
            latestViewportRef.current = viewport;
            timeoutRef.current ??= setTimeout(() => {
                timeoutRef.current = null;
                setReportedViewport(latestViewportRef.current);
            }, VIEWPORT_THROTTLE_MS);
        },
        [camera, isFrozen, targetViewport, onGesture],
    );

    useEffect(() => () => clearTimeout(timeoutRef.current), []);

    return {
        targetViewport,
        visibleViewport: reportedViewport ?? targetViewport,
        handleViewportChange,
    };
}
