import { useMemo } from 'react';

import { findById } from '../lib/findById';
import { useBuilding } from './useBuilding';
import { useMapPreferences } from './useMapPreferences';
import { useParkingLots } from './useParkingLots';
import { useSelectedCampusId } from './useSelectedCampusId';

/** Resolves the selected building or parking lot. The map shows that item's campus, if any. */
export function useMapSelection({ buildingId, parkingLotId }) {
    const selectedCampusId = useSelectedCampusId();
    const { isParkingVisible } = useMapPreferences();
    const { data: building } = useBuilding(buildingId);
    const { data: parkingLots } = useParkingLots();

    const selectedItem = building ?? findById(parkingLots, parkingLotId);
    const campusId = selectedItem?.campusId ?? selectedCampusId;
    const visibleParkingLots = useMemo(
        () =>
            parkingLots?.filter(
                lot => lot.campusId === campusId && (isParkingVisible || lot.id === parkingLotId),
            ),
        [parkingLots, campusId, isParkingVisible, parkingLotId],
    );
    return { campusId, selectedItem, visibleParkingLots };
}
