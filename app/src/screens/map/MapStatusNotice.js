import PropTypes from 'prop-types';
import { Notice } from '../../components/Notice';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { useBuildings } from '../../hooks/useBuildings';
import { useCampusLayer } from '../../hooks/useCampusLayer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getQueryFailure, mergeQueries } from '../../lib/queryState';

const FAILURE_NOTICES = {
    offline: { icon: 'cloud-offline-outline', message: "You're offline" },
    error: { icon: 'alert-circle-outline', message: "Couldn't load the campus map." },
};

/** The map's loading, offline and error states, as a bar that leaves the map usable. */
export function MapStatusNotice({ campusId }) {
    const isOnline = useIsOnline();
    const queries = [useBuildings(), useCampusLayer(campusId)];
    const mergedQuery = mergeQueries(queries);
    const emptyQuery = queries.find(query => query.data === undefined);
    if (!emptyQuery) {
        return <QueryStatusBar query={mergedQuery} />;
    }
    const failure = getQueryFailure(emptyQuery, isOnline);
    if (!failure) {
        return <Notice tone="inverse" icon="map-outline" message="Loading the campus map…" />;
    }
    return (
        <Notice
            tone="inverse"
            actionLabel={isOnline ? 'Retry' : undefined}
            onActionPress={mergedQuery.refetch}
            {...FAILURE_NOTICES[failure]}
        />
    );
}

MapStatusNotice.propTypes = {
    campusId: PropTypes.string,
};
