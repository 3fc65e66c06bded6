import { useMemo, useState } from 'react';
import { toCoordinates } from '../lib/geometry';
import { buildCloseUpCamera } from '../lib/mapCamera';
import { buildFollowCamera, buildGuidanceOverlay, buildPreviewOverlay } from '../lib/routeOverlay';
import { useAppTheme } from '../theme/useAppTheme';

const STEP_ZOOM = 18;

/** Returns the map's camera and overlay for the route preview, or for `guidance` if it is set. */
export function useDirectionsMap({ destinationCoordinates, walkingRoute, guidance }) {
    const { colors } = useAppTheme();
    // `heldCamera` replaces the following camera after a gesture or in the overview.
    const [heldCamera, setHeldCamera] = useState(null);
    const [focusedStep, setFocusedStep] = useState(null);
    const step = walkingRoute?.steps.includes(focusedStep) ? focusedStep : null;

    const previewCamera = useMemo(() => {
        if (step) {
            return { center: toCoordinates(step), zoom: STEP_ZOOM };
        }
        return walkingRoute
            ? { fitCoordinates: [...walkingRoute.line, destinationCoordinates] }
            : destinationCoordinates && buildCloseUpCamera(destinationCoordinates);
    }, [step, walkingRoute, destinationCoordinates]);
    // These fields, unlike `guidance` itself, are unchanged by a fix at the same position.
    const { line, progressM, coordinates, distanceFromRouteM } = guidance ?? {};
    const guidanceCamera = useMemo(
        () =>
            line &&
            (heldCamera ?? buildFollowCamera({ line, progressM, coordinates, distanceFromRouteM })),
        [heldCamera, line, progressM, coordinates, distanceFromRouteM],
    );

    const overlay = useMemo(() => {
        if (line) {
            return buildGuidanceOverlay({ line, progressM }, colors.map);
        }
        const stepCoordinates = step && toCoordinates(step);
        return walkingRoute && buildPreviewOverlay(walkingRoute, stepCoordinates, colors.map);
    }, [line, progressM, walkingRoute, step, colors]);

    return {
        camera: guidanceCamera ?? previewCamera,
        overlay,
        focusedStep: step,
        isFollowing: heldCamera === null,
        toggleStep: newStep => setFocusedStep(newStep === step ? null : newStep),
        holdCamera: () => setHeldCamera(guidanceCamera),
        showOverview: () => setHeldCamera({ fitCoordinates: line.coordinates }),
        resumeFollowing: () => setHeldCamera(null),
    };
}
