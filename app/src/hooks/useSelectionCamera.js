import { useState } from 'react';
import { toCoordinates } from '../lib/geometry';
import { buildCloseUpCamera } from '../lib/mapCamera';

/**
 * Returns `[camera, setCamera]`. The camera moves to each newly selected item, stays when the
 * selection is cleared, and resets to undefined (the campus's center) when the campus changes.
 */
export function useSelectionCamera(campusId, selectedItem) {
    const [state, setState] = useState({ campusId, itemId: undefined, camera: undefined });

    if (state.campusId !== campusId || state.itemId !== selectedItem?.id) {
        const keptCamera = state.campusId === campusId ? state.camera : undefined;
        setState({
            campusId,
            itemId: selectedItem?.id,
            camera: selectedItem ? buildCloseUpCamera(toCoordinates(selectedItem)) : keptCamera,
        });
    }
    return [state.camera, camera => setState(previous => ({ ...previous, camera }))];
}
