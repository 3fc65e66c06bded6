import { useRoute } from '@react-navigation/native';
import { DirectionsFlow } from './DirectionsFlow';

export function DirectionsScreen() {
    const { buildingId, parkingLotId } = useRoute().params ?? {};

    // A link to another destination reuses this screen, and must not keep the previous walk.
    return (
        <DirectionsFlow
            key={buildingId ?? parkingLotId}
            buildingId={buildingId}
            parkingLotId={parkingLotId}
        />
    );
}
