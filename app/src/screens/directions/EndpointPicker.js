import PropTypes from 'prop-types';
import { ListRow } from '../../components/ListRow';
import { Placeholder } from '../../components/Placeholder';
import { RowGroup } from '../../components/RowGroup';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { toBuildingEndpoint, USER_LOCATION_ENDPOINT } from '../../lib/routeEndpoints';
import { BuildingSearch } from '../buildings/BuildingSearch';

const ROLE_TEXTS = {
    start: {
        placeholder: 'Choose a start building',
        hint: "Choose the building you're starting from.",
    },
    destination: {
        placeholder: 'Choose a destination',
        hint: "Choose the building you're going to.",
    },
};

export function EndpointPicker({
    endpointRole,
    campusId,
    locationFailure,
    onRetryLocation,
    onSelect,
    onClose,
}) {
    const { linking } = useServices();
    const { placeholder, hint } = ROLE_TEXTS[endpointRole];
    const failureProps = {
        denied: {
            title: 'Location is off',
            actionLabel: 'Settings',
            onActionPress: linking.openSettings,
        },
        unavailable: {
            title: "Can't find your location",
            actionLabel: 'Retry',
            onActionPress: onRetryLocation,
        },
    }[locationFailure];
    useAnnouncement(failureProps && `${failureProps.title}. ${hint}`);

    return (
        <BuildingSearch
            campusId={campusId}
            placeholder={placeholder}
            shouldFocus={!failureProps}
            onSelect={building => onSelect(toBuildingEndpoint(building))}
            onClose={onClose}
        >
            {failureProps ? (
                <Placeholder isCompact icon="location-outline" hint={hint} {...failureProps} />
            ) : (
                <RowGroup>
                    <ListRow
                        icon="navigate"
                        tone="guidance"
                        title={USER_LOCATION_ENDPOINT.name}
                        onPress={() => onSelect(USER_LOCATION_ENDPOINT)}
                    />
                </RowGroup>
            )}
        </BuildingSearch>
    );
}

EndpointPicker.propTypes = {
    endpointRole: PropTypes.oneOf(Object.keys(ROLE_TEXTS)).isRequired,
    campusId: PropTypes.string,
    locationFailure: PropTypes.oneOf(['denied', 'unavailable']),
    onRetryLocation: PropTypes.func.isRequired,
    onSelect: PropTypes.func.isRequired,
    onClose: PropTypes.func.isRequired,
};
