import PropTypes from 'prop-types';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { useBuildings } from '../../hooks/useBuildings';
import { useCampusLayer } from '../../hooks/useCampusLayer';
import { joinQueries } from '../../lib/queryState';

/** The map's loading, offline and error states, in a size that leaves the map usable. */
export function MapStatusNotice({ campusId }) {
    const query = joinQueries([useBuildings(), useCampusLayer(campusId)]);

    return (
        <QueryContent
            isCompact
            query={query}
            subject="the campus map"
            skeleton={
                <Notice tone="inverse" icon="map-outline" message="Loading the campus map…" />
            }
        >
            {() => null}
        </QueryContent>
    );
}

MapStatusNotice.propTypes = {
    campusId: PropTypes.string,
};
