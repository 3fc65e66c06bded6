import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapSelection } from '../../hooks/useMapSelection';
import { useSelectionCamera } from '../../hooks/useSelectionCamera';
import { useUserLocation } from '../../hooks/useUserLocation';
import { CampusMapView } from '../map/CampusMapView';
import { DetailSheet } from '../map/DetailSheet';
import { MapBackButton } from '../map/MapBackButton';
import { BuildingDetail } from './BuildingDetail';

export function BuildingScreen() {
    const navigation = useNavigation();
    const { buildingId } = useRoute().params;
    const { campusId, selectedItem } = useMapSelection({ buildingId });
    const [camera] = useSelectionCamera(campusId, selectedItem);
    const { fix } = useUserLocation();
    const { top } = useSafeAreaInsets();
    const [sheetHeight, setSheetHeight] = useState(0);

    return (
        <View style={styles.screen}>
            <CampusMapView
                campusId={campusId}
                camera={camera}
                insets={{ top, bottom: sheetHeight }}
                userFix={fix}
                selectedId={selectedItem?.id}
                onBuildingPress={building => navigation.setParams({ buildingId: building.id })}
            />
            <MapBackButton />
            <DetailSheet aria-label="Building" onHeightChange={setSheetHeight}>
                <BuildingDetail buildingId={buildingId} />
            </DetailSheet>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
