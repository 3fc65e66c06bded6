import { useChecklistProgressStore } from '../stores/checklistProgressStore';

export function useChecklistProgress() {
    const { checklistProgress, setItemDone, resetItems } = useChecklistProgressStore();
    const doneItemIds = new Set(
        checklistProgress.filter(progress => progress.done).map(progress => progress.itemId),
    );
    return { doneItemIds, setItemDone, resetItems };
}
