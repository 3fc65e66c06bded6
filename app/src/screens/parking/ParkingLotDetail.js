import PropTypes from 'prop-types';
import { QueryStatusBar } from '../../components/QueryStatusBar';
import { useParkingLots } from '../../hooks/useParkingLots';
import { MissingDetail } from '../map/MissingDetail';
import { ParkingLotSummary } from './ParkingLotSummary';

export function ParkingLotDetail({ parkingLotId, closeButton }) {
    const query = useParkingLots();
    const parkingLot = query.data?.find(lot => lot.id === parkingLotId);
    if (!parkingLot) {
        return <MissingDetail query={query} subject="parking lot" closeButton={closeButton} />;
    }
    return (
        <>
            <ParkingLotSummary
                parkingLot={parkingLot}
                walkLabel="Walk here"
                closeButton={closeButton}
            />
            <QueryStatusBar query={query} />
        </>
    );
}

ParkingLotDetail.propTypes = {
    parkingLotId: PropTypes.string.isRequired,
    closeButton: PropTypes.element.isRequired,
};
