import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastProvider';
import { useClearCache } from '../../hooks/useClearCache';

export function ClearCacheRow() {
    const clearCache = useClearCache();
    const showToast = useToast();
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    async function handleConfirm() {
        setIsDialogVisible(false);
        try {
            await clearCache();
            showToast('Cache cleared');
        } catch {
            showToast("Couldn't clear the cache. Please try again.");
        }
    }

    return (
        <>
            <ListRow
                icon="trash-outline"
                title="Clear cache"
                subtitle="Removes downloaded data only"
                hasChevron={false}
                onPress={() => setIsDialogVisible(true)}
            />
            <AppDialog
                isVisible={isDialogVisible}
                title="Clear cache?"
                message="Maps, news and your schedule will need a connection to load again. Your favourites, reminders, settings, sign-in and emergency information stay."
                confirmLabel="Clear"
                isDestructive
                onConfirm={handleConfirm}
                onClose={() => setIsDialogVisible(false)}
            />
        </>
    );
}
