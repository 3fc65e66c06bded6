import PropTypes from 'prop-types';
import { RoundButton } from '../../components/RoundButton';
import { BuildingDetail } from '../buildings/BuildingDetail';
import { ParkingLotDetail } from '../parking/ParkingLotDetail';
import { DetailSheet } from './DetailSheet';

export function SelectionSheet({ buildingId, parkingLotId, onClose, onHeightChange }) {
    const closeButton = <RoundButton icon="close" aria-label="Close" onPress={onClose} />;

    return (
        <DetailSheet
            aria-label={buildingId ? 'Building' : 'Parking lot'}
            onClose={onClose}
            onHeightChange={onHeightChange}
        >
            {buildingId ? (
                <BuildingDetail buildingId={buildingId} closeButton={closeButton} />
            ) : (
                <ParkingLotDetail parkingLotId={parkingLotId} closeButton={closeButton} />
            )}
        </DetailSheet>
    );
}

SelectionSheet.propTypes = {
    buildingId: PropTypes.string,
    parkingLotId: PropTypes.string,
    onClose: PropTypes.func.isRequired,
    onHeightChange: PropTypes.func.isRequired,
};
