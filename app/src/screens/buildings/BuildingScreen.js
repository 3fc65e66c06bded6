import { useNavigation, useRoute } from '@react-navigation/native';

import { SelectionMapLayout } from '../map/SelectionMapLayout';
import { BuildingDetail } from './BuildingDetail';

export function BuildingScreen() {
    const navigation = useNavigation();
    const { buildingId } = useRoute().params;

    return (
        <SelectionMapLayout
            selection={{ buildingId }}
            sheetLabel="Building"
            onBuildingPress={building => navigation.setParams({ buildingId: building.id })}
        >
            <BuildingDetail buildingId={buildingId} />
        </SelectionMapLayout>
    );
}
