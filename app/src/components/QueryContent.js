import PropTypes from 'prop-types';
import { View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { getQueryFailure } from '../lib/queryState';
import { ListSkeleton } from './ListSkeleton';
import { Placeholder } from './Placeholder';
import { queryPropType } from './propTypes';
import { QueryStatusBar } from './QueryStatusBar';

function getPlaceholderProps(failure, subject) {
    if (failure === 'offline') {
        return {
            icon: 'cloud-offline-outline',
            title: "You're offline",
            hint: `Connect to the internet to load ${subject}.`,
        };
    }
    return {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: 'Something went wrong',
        hint: `We couldn't load ${subject}.`,
    };
}

/**
 * Renders `children(data)` whenever `query` has data, even after a failed refresh. Without data it
 * renders `skeleton`, the offline placeholder or the error placeholder, which name `subject`.
 */
export function QueryContent({
    query,
    skeleton = <ListSkeleton />,
    subject,
    isCompact = false,
    hasStatusBar = true,
    children,
}) {
    const failure = getQueryFailure(query, useIsOnline());

    if (query.data !== undefined) {
        return (
            <>
                {hasStatusBar && <QueryStatusBar query={query} />}
                {children(query.data)}
            </>
        );
    }
    if (failure) {
        return (
            <Placeholder
                isCompact={isCompact}
                actionLabel="Retry"
                onActionPress={() => query.refetch()}
                {...getPlaceholderProps(failure, subject)}
            />
        );
    }
    return (
        <View accessible role="progressbar" aria-label="Loading" aria-busy>
            {skeleton}
        </View>
    );
}

QueryContent.propTypes = {
    query: queryPropType.isRequired,
    skeleton: PropTypes.node,
    subject: PropTypes.string.isRequired,
    isCompact: PropTypes.bool,
    hasStatusBar: PropTypes.bool,
    children: PropTypes.func.isRequired,
};
