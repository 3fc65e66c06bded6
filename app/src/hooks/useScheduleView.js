import { useScheduleViewStore } from '../stores/scheduleViewStore';

/** Returns [view, setView]. The view is 'day' or 'week', and is defaultView until one is chosen. */
export function useScheduleView(defaultView) {
    const { view, setView } = useScheduleViewStore();
    return [view ?? defaultView, setView];
}
