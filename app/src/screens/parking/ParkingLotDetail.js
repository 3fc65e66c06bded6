import PropTypes from 'prop-types';

import { QueryStatusBar } from '../../components/QueryStatusBar';
import { useParkingLots } from '../../hooks/useParkingLots';
import { findById } from '../../lib/findById';
import { MissingDetail } from '../map/MissingDetail';
import { ParkingLotSummary } from './ParkingLotSummary';

export function ParkingLotDetail({ parkingLotId, closeButton }) {
    const query = useParkingLots();
    const parkingLot = findById(query.data, parkingLotId);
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
