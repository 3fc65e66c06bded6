import PropTypes from 'prop-types';
import { IconTile } from '../../components/IconTile';
import { RemoteImage } from '../../components/RemoteImage';
import { radii } from '../../theme/tokens';
import { buildingPropType } from '../map/mapPropTypes';

const MAX_ICON_TILE_SIZE = 56;

export function BuildingThumbnail({ building, size }) {
    if (!building.photoUrl) {
        return <IconTile icon="business-outline" size={Math.min(size, MAX_ICON_TILE_SIZE)} />;
    }
    return (
        <RemoteImage
            uri={building.photoUrl}
            placeholderIcon="business-outline"
            style={{ width: size, height: size, borderRadius: radii.md }}
        />
    );
}

BuildingThumbnail.propTypes = {
    building: buildingPropType.isRequired,
    size: PropTypes.number.isRequired,
};
