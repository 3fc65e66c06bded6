import PropTypes from 'prop-types';
import { ListRow } from '../../components/ListRow';
import { useOtherCampusName } from '../../hooks/useOtherCampusName';
import { joinDetails } from '../../lib/text';
import { buildingPropType } from '../map/mapPropTypes';
import { BuildingThumbnail } from './BuildingThumbnail';

export function BuildingRow({ building, department, ...rowProps }) {
    const getOtherCampusName = useOtherCampusName();

    return (
        <ListRow
            leading={<BuildingThumbnail building={building} size={44} />}
            title={building.name}
            subtitle={joinDetails([
                building.code,
                department,
                getOtherCampusName(building.campusId),
            ])}
            {...rowProps}
        />
    );
}

BuildingRow.propTypes = {
    building: buildingPropType.isRequired,
    department: PropTypes.string,
};
