import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';

/** Returns a RefreshControl that spins until the promise from `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
    const { colors } = useAppTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        try {
            await onRefresh();
        } finally {
            setIsRefreshing(false);
        }
    }

    if (!onRefresh) {
        return undefined;
    }
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.accentText}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.surface}
        />
    );
}
