import { useNavigation, useRoute } from '@react-navigation/native';

import { SelectionMapLayout } from '../map/SelectionMapLayout';
import { ParkingLotDetail } from './ParkingLotDetail';

export function ParkingLotScreen() {
    const navigation = useNavigation();
    const { parkingLotId } = useRoute().params;

    return (
        <SelectionMapLayout
            selection={{ parkingLotId }}
            sheetLabel="Parking lot"
            onParkingLotPress={parkingLot => navigation.setParams({ parkingLotId: parkingLot.id })}
        >
            <ParkingLotDetail parkingLotId={parkingLotId} />
        </SelectionMapLayout>
    );
}
