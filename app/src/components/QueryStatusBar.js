import { useIsOnline } from '../hooks/useIsOnline';
import { getQueryFailure } from '../lib/queryState';
import { Notice } from './Notice';
import { queryPropType, stylePropType } from './propTypes';

const NOTICES = {
    offline: {
        icon: 'cloud-offline-outline',
        message: "You're offline. Showing saved information.",
    },
    error: {
        icon: 'alert-circle-outline',
        message: "Couldn't refresh. Showing saved information.",
    },
};

/** The bar above cached data whose refresh failed. */
export function QueryStatusBar({ query, style }) {
    const isOnline = useIsOnline();
    const failure = getQueryFailure(query, isOnline);
    if (!failure) {
        return null;
    }

    // Without a network there is no Retry, because reconnecting refetches.
    return (
        <Notice
            tone="inverse"
            actionLabel={isOnline ? 'Retry' : undefined}
            onActionPress={() => query.refetch()}
            style={style}
            {...NOTICES[failure]}
        />
    );
}

QueryStatusBar.propTypes = {
    query: queryPropType.isRequired,
    style: stylePropType,
};
