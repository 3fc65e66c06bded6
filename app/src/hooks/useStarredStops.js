import { useStarredStopStore } from '../stores/starredStopStore';
import { useServices } from './useServices';

export function useStarredStops() {
    const { haptics } = useServices();
    const { starredStops, addStarredStop, removeStarredStop } = useStarredStopStore();
    const isStarred = stop => starredStops.some(({ stopId }) => stopId === stop.id);

    function toggleStar(stop) {
        if (isStarred(stop)) {
            removeStarredStop(stop.id);
            haptics.notifySelection();
        } else {
            addStarredStop({ stopId: stop.id, name: stop.name, addedAt: new Date().toISOString() });
            haptics.notifySuccess();
        }
    }

    return { starredStops, isStarred, toggleStar, addStarredStop, removeStarredStop };
}
